import {
  clipMarkup,
  createPolyline,
  createRectPath,
  drawCircle,
  fillPath,
  fillVerticalGradient,
  repeatMarkup,
  strokePath,
  transformMarkup,
  type Point,
  type Random,
} from './svg';

interface MountainRange {
  ridge: Point[];
  base: number;
  colors: string[];
  shadowColor: string;
  /** Faces turned away from this x coordinate are shaded. */
  lightX: number;
  snowLine?: number;
}

/** Midpoint displacement: each of `depth` passes doubles the segment count. */
function roughenLine(random: Random, points: Point[], depth: number, roughness: number): Point[] {
  if (depth === 0) return points;
  const subdivided = points.flatMap((point, index): Point[] => {
    const next = points[index + 1];
    if (!next) return [point];
    const offset = Math.hypot(next[0] - point[0], next[1] - point[1]) * roughness;
    return [
      point,
      [
        (point[0] + next[0]) / 2 + random(-offset, offset),
        (point[1] + next[1]) / 2 + random(-offset, offset),
      ],
    ];
  });
  return roughenLine(random, subdivided, depth - 1, roughness);
}

/** Spreads `elevations`, the y coordinates of a ridge, evenly over `width`. */
export function createRidge(width: number, elevations: number[]): Point[] {
  return elevations.map((y, index) => [-20 + (index * (width + 40)) / (elevations.length - 1), y]);
}

export function drawMountains(
  random: Random,
  { ridge, base, colors, shadowColor, lightX, snowLine }: MountainRange,
): string {
  const top = Math.min(...ridge.map(([, y]) => y));
  const outline = `${createPolyline(roughenLine(random, roughenLine(random, ridge, 2, 0.035), 2, 0.12))}V${base}H-20Z`;
  const shadows = ridge.map(([x, y], index) => {
    const isPeak = y < (ridge[index - 1]?.[1] ?? 0) && y < (ridge[index + 1]?.[1] ?? 0);
    const valley = ridge[index + (x < lightX ? -1 : 1)];
    if (!isPeak || !valley) return '';
    const run = valley[0] - x;
    const drop = base - y;
    const spur = roughenLine(
      random,
      [
        [x, y],
        [x + run * 0.12, y + drop * 0.18],
        [x - run * 0.22, y + drop * 0.36],
        [x + run * 0.2, y + drop * 0.6],
        [x - run * 0.3, base],
      ],
      3,
      0.13,
    );
    const gully = roughenLine(random, [[valley[0] + run * 0.9, base], valley], 4, 0.09);
    const face = `${createPolyline([...spur, ...gully])}V${y - 30}H${x}Z`;
    return fillVerticalGradient(face, y, base, [`${shadowColor}d0`, `${shadowColor}80`, `${shadowColor}00`]);
  });
  const snow = snowLine === undefined ? '' : drawSnow(random, ridge, snowLine);
  return (
    fillVerticalGradient(outline, top, base, colors) +
    clipMarkup(outline, snow + shadows.join('') + drawCrags(random, ridge, base, shadowColor))
  );
}

/** Thin facets that run down from below each ridge point. */
function drawCrags(random: Random, ridge: Point[], base: number, color: string): string {
  const drawCrag = ([ridgeX, ridgeY]: Point): string => {
    const depth = (base - ridgeY) * random(0.12, 0.6);
    const slope = random(-0.8, 0.8);
    const [x, y] = [ridgeX + depth * slope, ridgeY + depth];
    const length = (base - ridgeY) * random(0.12, 0.3);
    const corners: Point[] = [
      [x, y],
      [x + length * slope * 0.3 - length * 0.1, y + length * 0.5],
      [x + length * slope, y + length],
      [x + length * slope * 0.6 + length * 0.12, y + length * 0.45],
      [x, y],
    ];
    return fillVerticalGradient(createPolyline(roughenLine(random, corners, 2, 0.1)), y, y + length, [
      `${color}70`,
      `${color}10`,
    ]);
  };
  return ridge.map((point) => repeatMarkup(6, () => drawCrag(point))).join('');
}

function drawSnow(random: Random, ridge: Point[], snowLine: number): string {
  const elevations = Array.from(
    { length: 44 },
    (_, index) => snowLine + (index % 2 ? random(0, 45) : random(-35, 0)),
  );
  const edge = createRidge(Math.max(...ridge.map(([x]) => x)), elevations);
  return fillPath(`${createPolyline(roughenLine(random, edge, 2, 0.12))}V0H-20Z`, '#fff8ec', 0.95);
}

export function drawPine(random: Random, [x, y]: Point, height: number, color: string): string {
  const tierCount = Math.round(5 + height / 22);
  const createSide = (direction: number): Point[] =>
    Array.from({ length: tierCount }, (_, index): Point[] => {
      const progress = (index + 1) / tierCount;
      const reach = direction * height * 0.2 * progress * random(0.72, 1.15);
      const tierY = y - height + height * 0.88 * progress + (random(-0.2, 0.2) * height) / tierCount;
      const droop = height / tierCount;
      return [
        [x + reach * 0.62, tierY - droop * 0.28],
        [x + reach, tierY],
        [x + reach * 0.66, tierY],
        [x + reach * 0.7, tierY + droop * 0.2],
        [x + reach * 0.28, tierY],
      ];
    }).flat();
  const outline = createPolyline([[x, y - height], ...createSide(1), ...createSide(-1).reverse()]);
  return fillPath(`${outline}Z`, color) + strokePath(`M${x} ${y}v${-height * 0.5}`, color, height * 0.028);
}

/** A hill filled down to `base`, with pines along `getY`. */
export function drawTreeLine(
  random: Random,
  options: {
    width: number;
    base: number;
    treeHeight: number;
    colors: [string, string];
    getY: (x: number) => number;
  },
): string {
  const { width, base, treeHeight, colors, getY } = options;
  const spacing = treeHeight * 0.2;
  const points = Array.from({ length: Math.ceil(width / spacing) + 2 }, (_, index): Point => [
    index * spacing,
    getY(index * spacing),
  ]);
  const trees = points
    .filter(([, y]) => y < base)
    .map(([x, y]) =>
      drawPine(
        random,
        [x + random(-0.4, 0.4) * spacing, y + treeHeight * 0.2],
        treeHeight * random(0.6, 1.25),
        colors[0],
      ),
    );
  const top = Math.min(...points.map(([, y]) => y));
  return (
    trees.join('') +
    fillVerticalGradient(`${createPolyline(points)}V${base}H0Z`, top + treeHeight * 0.4, base, colors)
  );
}

function createCloudOutline(random: Random, [x, y]: Point, width: number): string {
  return repeatMarkup(11, (index) => {
    const progress = index / 10;
    const bulk = Math.sin(Math.PI * progress ** 0.8) ** 2;
    const radius = width * (0.045 + 0.1 * bulk * random(0.5, 1.15));
    const centerY = y - radius * random(0.1, 0.9) * bulk;
    return `M${x + (progress - 0.5) * width - radius} ${centerY}a${radius} ${radius} 0 0 1 ${radius * 2} 0a${radius} ${radius} 0 0 1 ${-radius * 2} 0Z`;
  });
}

export function drawCloud(random: Random, [x, y]: Point, width: number, colors: string[]): string {
  const back = fillVerticalGradient(createCloudOutline(random, [x, y], width), y - width * 0.2, y, colors);
  const front = fillVerticalGradient(
    createCloudOutline(random, [x + width * 0.22, y], width * 0.66),
    y - width * 0.13,
    y,
    colors,
  );
  return clipMarkup(createRectPath(x - width, y - width, width * 2, width), back + front);
}

/** A horizontal lens shape: a ripple, a reflection or a thin cloud. */
export function drawStreak(
  [x, y]: Point,
  length: number,
  thickness: number,
  color: string,
  opacity: number,
): string {
  return fillPath(
    `M${x - length / 2} ${y}q${length / 2} ${-thickness} ${length} 0q${-length / 2} ${thickness} ${-length} 0Z`,
    color,
    opacity,
  );
}

export function drawBirds(random: Random, [x, y]: Point, count: number, color: string): string {
  const bird = fillPath('M-16-5Q-6-9 0 0Q7-10 17-7Q7-5 0 4Q-6-4-16-5Z', color);
  return repeatMarkup(count, (index) =>
    transformMarkup(
      `translate(${x + index * 34} ${y + random(-28, 28) - index * 7}) rotate(${random(-18, 18)}) scale(${random(0.55, 1.1)})`,
      bird,
    ),
  );
}

export function drawStars(random: Random, width: number, bottom: number, count: number): string {
  return repeatMarkup(count, () => {
    const y = random(0, bottom);
    return drawCircle(random(0, width), y, random(0.5, 1.9), '#fff', 1 - y / bottom);
  });
}

/** A palm frond that starts at the origin and arcs along the positive x axis. */
export function drawFrond(length: number, color: string): string {
  const leaflets = repeatMarkup(24, (index) => {
    const progress = (index + 1) / 24;
    const x = progress * length;
    const y = length * (0.62 * progress ** 2 - 0.42 * progress);
    const size = length * 0.24 * Math.sin(0.3 + progress * 2.5);
    const leaflet = fillPath(
      `M0 0Q${size * 0.4} ${-size * 0.17} ${size} ${size * 0.08}Q${size * 0.4} ${size * 0.06} 0 0Z`,
      color,
    );
    return [-62, 52]
      .map((angle) =>
        transformMarkup(`translate(${x} ${y}) rotate(${angle + progress * (angle < 0 ? 75 : 15)})`, leaflet),
      )
      .join('');
  });
  return (
    leaflets +
    strokePath(`M0 0Q${length / 2} ${-length * 0.21} ${length} ${length * 0.2}`, color, length * 0.012)
  );
}

/** The origin is the middle of the waterline. */
export function drawSailboat(): string {
  return [
    strokePath('M0-10V-190', '#5b3526', 4),
    fillPath('M-6-182Q-58-110-84-30H-6Z', '#fffaf0'),
    fillPath('M-54-98H-6V-76H-65Z', '#f8574f'),
    fillPath('M6-165Q66-100 76-30H6Z', '#ffe3bd'),
    fillPath('M0-192l-30 7l30 8Z', '#f8574f'),
    fillPath('M-92-20H100Q82 10 56 14H-66Q-86 4-92-20Z', '#17335c'),
    strokePath('M-90-19H98', '#fffaf0', 4),
  ].join('');
}
