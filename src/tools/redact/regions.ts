import { clampNumber, type Point, type Rect, type Size } from '@/domain/geometry';

/** Fractions of the image's size. */
const NEW_REGION_SIZE = { width: 0.4, height: 0.15 };
const NUDGE_STEP = 0.02;

/** What a drag does. `index` is the region that it changes; a new region has the next free index. */
export type RegionDrag =
  | { kind: 'move'; index: number; start: Point; region: Rect }
  | { kind: 'resize'; index: number; anchor: Point };

/** Returns the whole pixels that the rectangle between two corners touches: at least one, inside `size`. */
function createRegion(first: Point, second: Point, size: Size): Rect {
  'worklet';
  const x = clampNumber(Math.floor(Math.min(first.x, second.x)), 0, size.width - 1);
  const y = clampNumber(Math.floor(Math.min(first.y, second.y)), 0, size.height - 1);
  const right = clampNumber(Math.ceil(Math.max(first.x, second.x)), x + 1, size.width);
  const bottom = clampNumber(Math.ceil(Math.max(first.y, second.y)), y + 1, size.height);
  return { x, y, width: right - x, height: bottom - y };
}

function moveRegion(region: Rect, offset: Point, size: Size): Rect {
  'worklet';
  return {
    ...region,
    x: clampNumber(Math.round(region.x + offset.x), 0, size.width - region.width),
    y: clampNumber(Math.round(region.y + offset.y), 0, size.height - region.height),
  };
}

/** Clockwise from the top left, so that the opposite corner is two indexes further. */
export function listCorners({ x, y, width, height }: Rect): Point[] {
  'worklet';
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

/** Returns the index of the topmost region under `point`, or -1. */
export function findRegionIndex(regions: Rect[], point: Point): number {
  'worklet';
  return regions
    .map(
      ({ x, y, width, height }) =>
        point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height,
    )
    .lastIndexOf(true);
}

/** A drag resizes from a corner of the selected region, moves from inside any region, and otherwise draws. */
export function startDrag(
  regions: Rect[],
  selectedIndex: number,
  point: Point,
  handleRadius: number,
): RegionDrag {
  'worklet';
  const selected = regions[selectedIndex];
  const index = findRegionIndex(regions, point);
  if (selected) {
    const corners = listCorners(selected);
    const distances = corners.map(({ x, y }) => Math.hypot(point.x - x, point.y - y));
    const distance = Math.min(...distances);
    // The middle of a small region stays free for moving it.
    const radius =
      index === selectedIndex
        ? Math.min(handleRadius, Math.hypot(selected.width, selected.height) / 4)
        : handleRadius;
    const anchor = corners[(distances.indexOf(distance) + 2) % 4];
    if (anchor && distance <= radius) return { kind: 'resize', index: selectedIndex, anchor };
  }
  const region = regions[index];
  return region
    ? { kind: 'move', index, start: point, region }
    : { kind: 'resize', index: regions.length, anchor: point };
}

export function getDraggedRegion(drag: RegionDrag, point: Point, size: Size): Rect {
  'worklet';
  if (drag.kind === 'resize') return createRegion(drag.anchor, point, size);
  return moveRegion(drag.region, { x: point.x - drag.start.x, y: point.y - drag.start.y }, size);
}

function getNudgeDistance({ width, height }: Size): number {
  return Math.ceil(Math.min(width, height) * NUDGE_STEP);
}

export function nudgeRegion(region: Rect, direction: Point, size: Size): Rect {
  const distance = getNudgeDistance(size);
  return moveRegion(region, { x: direction.x * distance, y: direction.y * distance }, size);
}

/** Moves each edge one step outwards (`direction` 1) or inwards (-1). A side never shrinks to nothing. */
export function growRegion({ x, y, width, height }: Rect, direction: 1 | -1, size: Size): Rect {
  const distance = direction * getNudgeDistance(size);
  const marginX = width + 2 * distance > 0 ? distance : 0;
  const marginY = height + 2 * distance > 0 ? distance : 0;
  return createRegion(
    { x: x - marginX, y: y - marginY },
    { x: x + width + marginX, y: y + height + marginY },
    size,
  );
}

/** Returns a region at the center, offset by `regionCount` steps so that it does not hide an earlier one. */
export function createDefaultRegion(size: Size, regionCount: number): Rect {
  const width = Math.ceil(size.width * NEW_REGION_SIZE.width);
  const height = Math.ceil(size.height * NEW_REGION_SIZE.height);
  const region = { x: (size.width - width) / 2, y: (size.height - height) / 2, width, height };
  return nudgeRegion(region, { x: 2 * regionCount, y: 2 * regionCount }, size);
}
