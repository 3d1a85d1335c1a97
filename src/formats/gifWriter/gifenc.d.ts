/** The part of gifenc 1.0.3 that the project uses. The package ships no types. */
declare module 'gifenc' {
  /** `[red, green, blue]` entries, at most 256. */
  type Palette = number[][];

  interface FrameOptions {
    /** The global palette on the first frame, a local one on later frames. */
    palette?: Palette;
    /** Marks the first frame when the encoder has `auto: false`. */
    first?: boolean;
    transparent?: boolean;
    transparentIndex?: number;
    /** Milliseconds, rounded to a multiple of 10. */
    delay?: number;
    /** -1 plays once, and 0 loops forever. */
    repeat?: number;
    dispose?: number;
  }

  interface Encoder {
    writeHeader(): void;
    writeFrame(indices: Uint8Array, width: number, height: number, options?: FrameOptions): void;
    finish(): void;
    /** Returns a copy of the bytes written since the last reset. */
    bytes(): Uint8Array;
    reset(): void;
  }

  export function GIFEncoder(options?: { auto?: boolean }): Encoder;
  /** Reads the whole buffer of `rgba`, ignoring the view's offset and length. So does `applyPalette`. */
  export function quantize(rgba: Uint8Array, maxColorCount: number): Palette;
  export function applyPalette(rgba: Uint8Array, palette: Palette): Uint8Array;
}
