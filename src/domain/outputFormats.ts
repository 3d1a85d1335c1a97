import type { ImageInput } from './media';

/** The formats that an edit offers. Convert offers the rest. */
export const EDIT_FORMATS = ['jpeg', 'png', 'webp'] as const;

export type EditFormat = (typeof EDIT_FORMATS)[number];

/** An edit keeps a JPG, PNG or WebP as it is; anything else becomes JPG, or PNG when it has alpha. */
export function getEditFormat(input: ImageInput): EditFormat {
  const keptFormat = EDIT_FORMATS.find((format) => format === input.format);
  return keptFormat ?? (input.hasAlpha ? 'png' : 'jpeg');
}

/** Below this quality, a second encoding adds visible artifacts. */
const MIN_EDIT_QUALITY = 60;

export const LOSSLESS_WEBP_QUALITY = 100;

/**
 * A lossless WebP stays lossless. `defaultQuality` is limited to that of a JPG input, because a higher
 * one enlarges the file and restores no detail.
 */
export function getEditQuality(input: ImageInput, format: EditFormat, defaultQuality: number): number {
  if (input.isLosslessWebp && format === 'webp') return LOSSLESS_WEBP_QUALITY;
  return Math.min(defaultQuality, Math.max(MIN_EDIT_QUALITY, input.jpegQuality ?? defaultQuality));
}

/** For a result with transparent areas of its own, such as rounded corners. */
export function getTransparentEditFormat(input: ImageInput): EditFormat {
  return input.format === 'webp' ? 'webp' : 'png';
}
