declare module 'punycode.js' {
  /** Converts the non-ASCII labels of `domain` to their `xn--` form. */
  export function toASCII(domain: string): string;
}
