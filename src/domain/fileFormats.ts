export const IMAGE_FORMATS = ['heic', 'jpeg', 'png', 'webp', 'bmp', 'tiff', 'gif', 'avif'] as const;
export const VIDEO_FORMATS = ['mp4', 'mov'] as const;
export const WRITABLE_IMAGE_FORMATS = ['jpeg', 'png', 'webp', 'bmp', 'tiff', 'heic'] as const;

export type ImageFormat = (typeof IMAGE_FORMATS)[number];
export type VideoFormat = (typeof VIDEO_FORMATS)[number];
export type WritableImageFormat = (typeof WRITABLE_IMAGE_FORMATS)[number];
export type FileFormat = ImageFormat | VideoFormat | 'pdf' | 'txt';

interface FormatTraits {
  label: string;
  extension: string;
  mimeType: string;
}

export const FORMAT_TRAITS: Record<FileFormat, FormatTraits> = {
  jpeg: { label: 'JPG', extension: 'jpg', mimeType: 'image/jpeg' },
  png: { label: 'PNG', extension: 'png', mimeType: 'image/png' },
  webp: { label: 'WebP', extension: 'webp', mimeType: 'image/webp' },
  bmp: { label: 'BMP', extension: 'bmp', mimeType: 'image/bmp' },
  tiff: { label: 'TIFF', extension: 'tiff', mimeType: 'image/tiff' },
  heic: { label: 'HEIC', extension: 'heic', mimeType: 'image/heic' },
  gif: { label: 'GIF', extension: 'gif', mimeType: 'image/gif' },
  avif: { label: 'AVIF', extension: 'avif', mimeType: 'image/avif' },
  mp4: { label: 'MP4', extension: 'mp4', mimeType: 'video/mp4' },
  mov: { label: 'MOV', extension: 'mov', mimeType: 'video/quicktime' },
  pdf: { label: 'PDF', extension: 'pdf', mimeType: 'application/pdf' },
  txt: { label: 'TXT', extension: 'txt', mimeType: 'text/plain' },
};

export function isImageFormat(format: FileFormat): format is ImageFormat {
  return IMAGE_FORMATS.some((candidate) => candidate === format);
}

export function isVideoFormat(format: FileFormat): format is VideoFormat {
  return VIDEO_FORMATS.some((candidate) => candidate === format);
}

/** Photos and the other tools accept these; a document only goes to Files or a share. */
export function isMediaFormat(format: FileFormat): boolean {
  return isImageFormat(format) || isVideoFormat(format);
}

export function isLossyFormat(format: WritableImageFormat): boolean {
  return format === 'jpeg' || format === 'webp' || format === 'heic';
}

/** Formats without alpha are composited on white. Android's HEIC encoder has no alpha plane. */
export function canStoreAlpha(format: FileFormat): boolean {
  return format === 'png' || format === 'webp' || format === 'tiff';
}

export function canStoreExif(format: WritableImageFormat): boolean {
  return format !== 'bmp' && format !== 'tiff';
}
