import { scaleSize, type Rect, type Size } from '@/domain/geometry';
import { getLimitScale } from '@/domain/limitScale';

/**
 * Padding a thin strip would fill up to 100 megapixels with background. So the result has at most this multiple
 * of the photo's pixels, which any photo from 9:16 to 16:9 stays within, or else MIN_PIXEL_LIMIT.
 */
const MAX_PIXEL_RATIO = 7;
const MIN_PIXEL_LIMIT = 4_000_000;

export interface PadLayout {
  size: Size;
  /** Whole pixels, so that a photo at its own size is not resampled. */
  photoRect: Rect;
  /** The size limits made the photo smaller. */
  isReduced: boolean;
}

/** `marginPercent` is the least padding on each side, relative to the photo's short side. */
export function getPadLayout(photoSize: Size, ratio: number, marginPercent: number): PadLayout {
  const margin = Math.round((Math.min(photoSize.width, photoSize.height) * marginPercent) / 100);
  const minWidth = photoSize.width + 2 * margin;
  const minHeight = photoSize.height + 2 * margin;
  const fullSize = {
    width: Math.max(minWidth, Math.round(minHeight * ratio)),
    height: Math.max(minHeight, Math.round(minWidth / ratio)),
  };
  const pixelLimit = Math.max(MIN_PIXEL_LIMIT, photoSize.width * photoSize.height * MAX_PIXEL_RATIO);
  const scale = Math.min(getLimitScale(fullSize), Math.sqrt(pixelLimit / (fullSize.width * fullSize.height)));
  const size = { width: Math.floor(fullSize.width * scale), height: Math.floor(fullSize.height * scale) };
  const scaledPhoto = scaleSize(photoSize, scale);
  const width = Math.min(size.width, scaledPhoto.width);
  const height = Math.min(size.height, scaledPhoto.height);
  return {
    size,
    photoRect: {
      x: Math.floor((size.width - width) / 2),
      y: Math.floor((size.height - height) / 2),
      width,
      height,
    },
    isReduced: scale < 1,
  };
}
