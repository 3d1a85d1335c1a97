import type { Size } from '../geometry';
import type { PixelBuffer } from '../media';

export interface NativeEncodeRequest {
  format: 'jpeg' | 'png';
  /** 1 to 100. PNG ignores it. */
  quality: number;
  /** The output size. A reduction does not alias. */
  size: Size;
  outputUri: string;
}

/** A full-size upright image held by the platform: decoded once, encoded many times. */
export interface NativeImage {
  /** Keeps the color profile or converts to sRGB. JPEG is only valid for an opaque image. */
  encode(request: NativeEncodeRequest, signal: AbortSignal): Promise<void>;
  release(): void;
}

/** Decoding fails with `file-damaged`; encoding with `encode-failed` or `not-enough-space`. */
export interface ImageCodec {
  /** False on Android, which has no TIFF decoder. */
  canDecodeTiff: boolean;
  canEncodeHeic(): Promise<boolean>;
  /** Decodes the first frame upright and in SDR sRGB, to exactly `size`, which is at most its displayed size. */
  decodePixels(uri: string, size: Size, signal: AbortSignal): Promise<PixelBuffer>;
  openImage(uri: string, signal: AbortSignal): Promise<NativeImage>;
  /** `sourceUri` is an upright, opaque sRGB PNG. `quality` is 1 to 100. */
  encodeHeic(sourceUri: string, outputUri: string, quality: number, signal: AbortSignal): Promise<void>;
}

/** Runs blocking work off the JavaScript thread. */
export interface RenderExecutor {
  /**
   * `task` is a worklet: it starts with the `'worklet'` directive and calls only other worklets and Skia.
   * Skia objects cross by reference; typed arrays and plain data are copied.
   */
  run<Arguments extends unknown[], Result>(
    task: (...taskArguments: Arguments) => Result,
    ...taskArguments: Arguments
  ): Promise<Result>;
}

/** The bundled fonts that tools draw with: Inter Bold, Anton and JetBrains Mono. */
export const DRAWING_FONTS = ['sans', 'display', 'mono'] as const;

export type DrawingFont = (typeof DRAWING_FONTS)[number];

export interface FontReader {
  readFont(font: DrawingFont): Promise<Uint8Array>;
}
