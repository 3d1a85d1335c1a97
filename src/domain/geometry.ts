export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point, Size {}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns whole pixels, at least 1 a side. */
export function scaleSize(size: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/** Reduces `size` so that its long side is at most `maxSide`. Never enlarges. */
export function limitSize(size: Size, maxSide: number): Size {
  return scaleSize(size, Math.min(1, maxSide / Math.max(size.width, size.height)));
}

export function toRect(size: Size): Rect {
  'worklet';
  return { x: 0, y: 0, width: size.width, height: size.height };
}

function centerScaledSize(content: Size, scale: number, bounds: Rect): Rect {
  'worklet';
  const width = content.width * scale;
  const height = content.height * scale;
  return {
    x: bounds.x + (bounds.width - width) / 2,
    y: bounds.y + (bounds.height - height) / 2,
    width,
    height,
  };
}

/** Returns the largest centered rectangle with the aspect ratio of `content` inside `bounds`. */
export function getContainRect(content: Size, bounds: Rect): Rect {
  'worklet';
  return centerScaledSize(
    content,
    Math.min(bounds.width / content.width, bounds.height / content.height),
    bounds,
  );
}

/** Returns the smallest centered rectangle with the aspect ratio of `content` that covers `bounds`. */
export function getCoverRect(content: Size, bounds: Rect): Rect {
  'worklet';
  return centerScaledSize(
    content,
    Math.max(bounds.width / content.width, bounds.height / content.height),
    bounds,
  );
}
