import { getLargestSize, placeRect, type CropConstraints } from '@/components/crop/cropRect';
import { clampNumber, type Rect } from '@/domain/geometry';
import type { NumberRule } from '@/domain/typedNumbers';

export type RectField = keyof Rect;

export function getFieldRule(field: RectField, constraints: CropConstraints): NumberRule {
  if (field === 'x') return { minimum: 0, maximum: constraints.bounds.width - 1 };
  if (field === 'y') return { minimum: 0, maximum: constraints.bounds.height - 1 };
  return { minimum: 1, maximum: getLargestSize(constraints)[field] };
}

/** Sets `field` to exactly `value`, which satisfies `getFieldRule`, and adjusts the other fields to fit. */
export function setRectField(
  rect: Rect,
  field: RectField,
  value: number,
  { bounds, ratio }: CropConstraints,
): Rect {
  const next = { ...rect, [field]: value };
  if (field === 'x' || field === 'y') {
    const limit = {
      width: Math.min(rect.width, bounds.width - next.x),
      height: Math.min(rect.height, bounds.height - next.y),
    };
    const isInside = limit.width === rect.width && limit.height === rect.height;
    return isInside ? next : { ...next, ...getLargestSize({ bounds: limit, ratio }) };
  }
  if (ratio !== null && field === 'width')
    next.height = clampNumber(Math.round(value / ratio), 1, bounds.height);
  if (ratio !== null && field === 'height')
    next.width = clampNumber(Math.round(value * ratio), 1, bounds.width);
  return placeRect(next, next, bounds);
}
