import type { ImageFormat, VideoFormat } from './fileFormats';
import type { Size } from './geometry';

/** EXIF orientation: 1 is upright, and 5 to 8 swap width and height. */
export type Orientation = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8;

/** What an image file declares. `width` and `height` are as displayed, with the orientation applied. */
export interface ImageHeader extends Size {
  format: ImageFormat;
  orientation: Orientation;
  /** The file can hold transparency; its pixels may still all be opaque. */
  hasAlphaChannel: boolean;
  /** The primary image uses a PQ or HLG transfer function. A gain map does not count. */
  isHdr: boolean;
  /** Animation frames or pages. */
  frameCount: number;
}

/** `width` and `height` are as displayed, with the rotation applied. */
export interface VideoInfo extends Size {
  durationMs: number;
  frameRate: number;
  /** Bits per second. */
  videoBitrate: number;
  hasAudio: boolean;
  isHdr: boolean;
}

interface ImportedFile {
  id: string;
  /** The original bytes, in a directory that the import owns. */
  uri: string;
  /** The name that the user knows, with its extension. */
  name: string;
  byteCount: number;
  /** A small upright image that `expo-image` can show. */
  thumbnailUri: string;
}

export interface ImageInput extends ImportedFile, ImageHeader {
  kind: 'image';
  /** What `ImageCodec` decodes: `uri`, or an upright PNG copy where the platform would misread the original. */
  decodableUri: string;
  /** At least one pixel is not opaque. */
  hasAlpha: boolean;
  /** The quality, 1 to 100, at which a JPG was encoded. */
  jpegQuality?: number;
  isLosslessWebp?: boolean;
}

export interface VideoInput extends ImportedFile, VideoInfo {
  kind: 'video';
  format: VideoFormat;
  isH264: boolean;
}

export type MediaInput = ImageInput | VideoInput;

/** 8-bit sRGB, 4 bytes a pixel in RGBA order, straight (not premultiplied) alpha, rows top to bottom. */
export interface PixelBuffer extends Size {
  data: Uint8Array;
}

/** A file that `ImageCodec` decodes, with its displayed size. */
export interface ImageSource extends Size {
  uri: string;
}

export function getImageSource(input: ImageInput): ImageSource {
  return { uri: input.decodableUri, width: input.width, height: input.height };
}
