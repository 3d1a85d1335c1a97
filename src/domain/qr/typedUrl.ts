import { toASCII } from 'punycode.js';

const OPAQUE_URL = /^(mailto|tel|sms|geo):(.+)$/is;
/** Captures the scheme, the authority, and everything from the path on. The delimiters may be full-width. */
const HIERARCHICAL_URL = /^(?:([a-zａ-ｚ][a-zａ-ｚ\d+.-]*)[:：][/／]{2})?([^/／?#]*)(.*)$/is;
const HOST_AND_PORT = /^([\w-]+(\.[\w-]+)*\.?|\[[\da-f:]+\])(:\d+)?$/;
const UNSAFE_CHARACTERS = /[^!-~]+|["<>\\]/g;

function encodeUnsafeCharacters(text: string): string {
  return text.replace(UNSAFE_CHARACTERS, (characters) => encodeURIComponent(characters));
}

/** Phone keyboards capitalize the first letter, and add a space after a period. */
function normalizeAuthority(authority: string): string {
  const [host = '', ...portParts] = authority
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s*[.。]\s*/g, '.')
    .trim()
    .split(':');
  return [toASCII(host), ...portParts].join(':');
}

/** Returns the ASCII URL that `typedText` stands for, with `https` as the default scheme, or null if it is no URL. */
export function parseTypedUrl(typedText: string): string | null {
  const text = typedText.trim();
  const [, opaqueScheme, opaquePath = ''] = OPAQUE_URL.exec(text) ?? [];
  if (opaqueScheme) return `${opaqueScheme.toLowerCase()}:${encodeUnsafeCharacters(opaquePath.trim())}`;

  const [, typedScheme, typedAuthority = '', typedPath = ''] = HIERARCHICAL_URL.exec(text) ?? [];
  const scheme = typedScheme?.normalize('NFKC').toLowerCase() ?? 'https';
  // The authority of an app link may be case-sensitive.
  if (scheme !== 'https' && scheme !== 'http') {
    return `${scheme}://${encodeUnsafeCharacters(typedAuthority + typedPath)}`;
  }

  const authority = normalizeAuthority(typedAuthority);
  const isSingleWord = !typedScheme && !/\.\w/.test(authority);
  if (isSingleWord || !HOST_AND_PORT.test(authority)) return null;
  return `${scheme}://${authority}${encodeUnsafeCharacters(typedPath.replace(/^／/, '/'))}`;
}
