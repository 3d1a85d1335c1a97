import { clampNumber, getCoverRect, type Point, type Rect, type Size } from '../geometry';

export const MAX_CROP_SCALE = 5;

/** Which part of a photo its cell shows. Every value within the ranges keeps the cell covered. */
export interface Crop {
  /** From -1 (the photo's right edge shows) to 1 (its left edge shows). */
  offsetX: number;
  /** From -1 (the photo's bottom edge shows) to 1 (its top edge shows). */
  offsetY: number;
  /** From 1 (the photo just covers the cell) to MAX_CROP_SCALE. */
  scale: number;
}

export const CENTERED_CROP: Crop = { offsetX: 0, offsetY: 0, scale: 1 };

/** Returns where the whole photo lies, in the coordinates of `frame`. */
export function getPhotoRect(photoSize: Size, frame: Rect, crop: Crop): Rect {
  'worklet';
  const cover = getCoverRect(photoSize, frame);
  const width = cover.width * crop.scale;
  const height = cover.height * crop.scale;
  return {
    x: frame.x + ((width - frame.width) * (crop.offsetX - 1)) / 2,
    y: frame.y + ((height - frame.height) * (crop.offsetY - 1)) / 2,
    width,
    height,
  };
}

function getOffset(distance: number, overflow: number): number {
  'worklet';
  return overflow < 1e-6 ? 0 : clampNumber((2 * distance) / overflow + 1, -1, 1);
}

/** Returns the crop at `scale` that puts the photo's top left corner as near to `origin` as covering allows. */
function createCrop(photoSize: Size, frame: Rect, origin: Point, scale: number): Crop {
  'worklet';
  const cover = getCoverRect(photoSize, frame);
  return {
    offsetX: getOffset(origin.x - frame.x, cover.width * scale - frame.width),
    offsetY: getOffset(origin.y - frame.y, cover.height * scale - frame.height),
    scale,
  };
}

export function panCrop(photoSize: Size, frame: Rect, crop: Crop, change: Point): Crop {
  'worklet';
  const { x, y } = getPhotoRect(photoSize, frame, crop);
  return createCrop(photoSize, frame, { x: x + change.x, y: y + change.y }, crop.scale);
}

/** Multiplies the scale by `factor`, keeping the part of the photo at `focus` in place. */
export function zoomCrop(photoSize: Size, frame: Rect, crop: Crop, factor: number, focus: Point): Crop {
  'worklet';
  const { x, y } = getPhotoRect(photoSize, frame, crop);
  const scale = clampNumber(crop.scale * factor, 1, MAX_CROP_SCALE);
  const ratio = scale / crop.scale;
  const origin = { x: focus.x + (x - focus.x) * ratio, y: focus.y + (y - focus.y) * ratio };
  return createCrop(photoSize, frame, origin, scale);
}

export function isSameCrop(first: Crop, second: Crop): boolean {
  return (['offsetX', 'offsetY', 'scale'] as const).every((key) => Math.abs(first[key] - second[key]) < 1e-6);
}
