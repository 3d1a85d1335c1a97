/** Geometry of a crop frame. Rectangles are in whole image pixels; `ratio` is width divided by height. */
import { clampNumber, type Point, type Rect, type Size } from '@/domain/geometry';

/** On each axis, -1 is the start edge, 1 the end edge and 0 neither. `{ x: 0, y: 0 }` moves the frame. */
export type CropHandle = Point;

export interface CropConstraints {
  bounds: Size;
  /** Null leaves the sides independent. */
  ratio: number | null;
}

export function getLargestSize({ bounds, ratio }: CropConstraints): Size {
  'worklet';
  if (ratio === null) return { width: bounds.width, height: bounds.height };
  return {
    width: clampNumber(Math.round(bounds.height * ratio), 1, bounds.width),
    height: clampNumber(Math.round(bounds.width / ratio), 1, bounds.height),
  };
}

/** Returns the rectangle of `size` inside `bounds` that is nearest to `origin`. */
export function placeRect(origin: Point, { width, height }: Size, bounds: Size): Rect {
  'worklet';
  return {
    x: clampNumber(Math.round(origin.x), 0, bounds.width - width),
    y: clampNumber(Math.round(origin.y), 0, bounds.height - height),
    width,
    height,
  };
}

export function getLargestRect(constraints: CropConstraints): Rect {
  const { bounds } = constraints;
  const size = getLargestSize(constraints);
  return placeRect(
    { x: (bounds.width - size.width) / 2, y: (bounds.height - size.height) / 2 },
    size,
    bounds,
  );
}

function findEdge(position: number, start: number, length: number, tolerance: number): number {
  'worklet';
  // The middle third of a small frame still moves it.
  const innerTolerance = Math.min(tolerance, length / 3);
  if (position <= start + innerTolerance) return -1;
  return position >= start + length - innerTolerance ? 1 : 0;
}

/** A point further than `tolerance` from every edge gives the move handle. */
export function findHandle(rect: Rect, { x, y }: Point, tolerance: number): CropHandle {
  'worklet';
  const distanceX = Math.max(rect.x - x, x - rect.x - rect.width);
  const distanceY = Math.max(rect.y - y, y - rect.y - rect.height);
  if (Math.max(distanceX, distanceY) > tolerance) return { x: 0, y: 0 };
  return { x: findEdge(x, rect.x, rect.width, tolerance), y: findEdge(y, rect.y, rect.height, tolerance) };
}

/** Returns the longest side that the frame can have while the edge opposite to `edge` stays fixed. */
function getAvailableLength(edge: number, start: number, length: number, boundsLength: number): number {
  'worklet';
  if (edge === 0) return boundsLength;
  return edge < 0 ? start + length : boundsLength - start;
}

/** Resizes `rect` towards `requested`, anchored opposite to `handle`, or at the center on an axis of 0. */
export function resizeRect(
  rect: Rect,
  handle: CropHandle,
  requested: Size,
  { bounds, ratio }: CropConstraints,
): Rect {
  'worklet';
  const limit = {
    width: clampNumber(
      Math.round(requested.width),
      1,
      getAvailableLength(handle.x, rect.x, rect.width, bounds.width),
    ),
    height: clampNumber(
      Math.round(requested.height),
      1,
      getAvailableLength(handle.y, rect.y, rect.height, bounds.height),
    ),
  };
  const size = getLargestSize({ bounds: limit, ratio });
  const origin = {
    x: rect.x + ((rect.width - size.width) * (1 - handle.x)) / 2,
    y: rect.y + ((rect.height - size.height) * (1 - handle.y)) / 2,
  };
  return placeRect(origin, size, bounds);
}

/** Returns `rect` after `handle` moved by `offset`. No side shrinks below `minSide`. */
export function dragRect(
  rect: Rect,
  handle: CropHandle,
  offset: Point,
  constraints: CropConstraints,
  minSide: number,
): Rect {
  'worklet';
  const { bounds, ratio } = constraints;
  if (handle.x === 0 && handle.y === 0)
    return placeRect({ x: rect.x + offset.x, y: rect.y + offset.y }, rect, bounds);

  const width = Math.max(Math.min(minSide, rect.width), rect.width + handle.x * offset.x);
  const height = Math.max(Math.min(minSide, rect.height), rect.height + handle.y * offset.y);
  if (ratio === null) return resizeRect(rect, handle, { width, height }, constraints);

  // An edge sets the width from its own axis, and a corner from the mean of both.
  const weightX = Math.abs(handle.x);
  const weightY = Math.abs(handle.y);
  const lockedWidth = (weightX * width + weightY * height * ratio) / (weightX + weightY);
  return resizeRect(rect, handle, { width: lockedWidth, height: lockedWidth / ratio }, constraints);
}
