export type Point = readonly [x: number, y: number];

/** SVG elements and the size of the view box that they are drawn in. */
export interface Scene {
  width: number;
  height: number;
  markup: string;
}

/** Returns a number from `minimum` up to `maximum`. */
export type Random = (minimum: number, maximum: number) => number;

interface Gradient {
  colors: string[];
  from: Point;
  to: Point;
}

let definitionCount = 0;

function createId(): string {
  definitionCount += 1;
  return `definition${definitionCount}`;
}

/** A seeded linear congruential generator, so that every run draws the same picture. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed, 2654435761) >>> 0;
  return (minimum, maximum) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return minimum + (state / 2 ** 32) * (maximum - minimum);
  };
}

export function repeatMarkup(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

export function createPolyline(points: readonly Point[]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

export function createRectPath(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

export function fillPath(path: string, color: string, opacity = 1): string {
  return `<path d="${path}" fill="${color}" fill-opacity="${opacity}"/>`;
}

export function strokePath(path: string, color: string, width: number, opacity = 1): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function fillLinearGradient(path: string, { colors, from, to }: Gradient): string {
  const id = createId();
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" gradientUnits="userSpaceOnUse" x1="${from[0]}" y1="${from[1]}" x2="${to[0]}" y2="${to[1]}">${stops.join('')}</linearGradient>${fillPath(path, `url(#${id})`)}`;
}

export function fillVerticalGradient(path: string, top: number, bottom: number, colors: string[]): string {
  return fillLinearGradient(path, { colors, from: [0, top], to: [0, bottom] });
}

/** A full-width vertical gradient from `top` to `bottom`. */
export function drawBand(width: number, top: number, bottom: number, colors: string[]): string {
  return fillVerticalGradient(createRectPath(0, top, width, bottom - top), top, bottom, colors);
}

export function drawCircle(x: number, y: number, radius: number, color: string, opacity = 1): string {
  return drawEllipse([x, y], [radius, radius], color, opacity);
}

export function drawEllipse([x, y]: Point, [radiusX, radiusY]: Point, color: string, opacity = 1): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${color}" fill-opacity="${opacity}"/>`;
}

export function drawGlow(x: number, y: number, radius: number, color: string, opacity: number): string {
  const id = createId();
  const stops = repeatMarkup(
    7,
    (index) => `<stop offset="${index / 6}" stop-color="${color}" stop-opacity="${(1 - index / 6) ** 2}"/>`,
  );
  return `<radialGradient id="${id}">${stops}</radialGradient>${drawCircle(x, y, radius, `url(#${id})`, opacity)}`;
}

export function clipMarkup(path: string, markup: string): string {
  const id = createId();
  return `<clipPath id="${id}"><path d="${path}"/></clipPath><g clip-path="url(#${id})">${markup}</g>`;
}

export function transformMarkup(transform: string, markup: string, opacity = 1): string {
  return `<g transform="${transform}" opacity="${opacity}">${markup}</g>`;
}

export function mirrorMarkup(axisX: number, markup: string): string {
  return markup + transformMarkup(`translate(${axisX * 2} 0) scale(-1 1)`, markup);
}
