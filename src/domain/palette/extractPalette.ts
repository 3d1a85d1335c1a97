import { toHexColor, type RgbColor } from '../color';
import type { PixelBuffer } from '../media';

/** Reduce an image to this long side first: `extractPalette` visits every pixel. */
export const PALETTE_SAMPLE_SIDE_PX = 128;

const MIN_COUNTED_ALPHA = 128;
const MAX_ITERATION_COUNT = 10;

export interface DominantColor {
  /** `#RRGGBB`. */
  hex: string;
  /** The fraction of the visible pixels that are nearest to this color. */
  share: number;
}

/** The channels are sums over `pixelCount` pixels. */
interface ColorSum extends RgbColor {
  pixelCount: number;
}

/** Distances in Oklab follow perceived color differences. */
interface OklabColor {
  l: number;
  a: number;
  b: number;
}

interface HistogramBin extends OklabColor {
  sum: ColorSum;
}

function createColorSum(): ColorSum {
  return { red: 0, green: 0, blue: 0, pixelCount: 0 };
}

function getMeanColor({ red, green, blue, pixelCount }: ColorSum): RgbColor {
  return { red: red / pixelCount, green: green / pixelCount, blue: blue / pixelCount };
}

/** Approximates the sRGB transfer function with a 2.2 gamma, which is enough to compare distances. */
function convertRgbToOklab(color: RgbColor): OklabColor {
  const red = (color.red / 255) ** 2.2;
  const green = (color.green / 255) ** 2.2;
  const blue = (color.blue / 255) ** 2.2;
  const long = Math.cbrt(0.4122 * red + 0.5363 * green + 0.0514 * blue);
  const medium = Math.cbrt(0.2119 * red + 0.6807 * green + 0.1074 * blue);
  const short = Math.cbrt(0.0883 * red + 0.2817 * green + 0.63 * blue);
  return {
    l: 0.2105 * long + 0.7936 * medium - 0.0041 * short,
    a: 1.978 * long - 2.4286 * medium + 0.4506 * short,
    b: 0.0259 * long + 0.7828 * medium - 0.8087 * short,
  };
}

function getSquaredDistance(first: OklabColor, second: OklabColor): number {
  const l = first.l - second.l;
  const a = first.a - second.a;
  const b = first.b - second.b;
  return l * l + a * a + b * b;
}

/** Groups the visible pixels by the top 4 bits of each channel, so clustering visits a few hundred bins. */
function createHistogram({ data }: PixelBuffer): HistogramBin[] {
  const sums = new Map<number, ColorSum>();
  for (let offset = 0; offset < data.length; offset += 4) {
    if ((data[offset + 3] ?? 0) < MIN_COUNTED_ALPHA) continue;
    const red = data[offset] ?? 0;
    const green = data[offset + 1] ?? 0;
    const blue = data[offset + 2] ?? 0;
    const key = ((red >> 4) << 8) | ((green >> 4) << 4) | (blue >> 4);
    const sum = sums.get(key) ?? createColorSum();
    if (sum.pixelCount === 0) sums.set(key, sum);
    sum.red += red;
    sum.green += green;
    sum.blue += blue;
    sum.pixelCount++;
  }
  return [...sums.values()].map((sum) => ({ ...convertRgbToOklab(getMeanColor(sum)), sum }));
}

/** Starts at the fullest bin, then repeatedly adds the bin that the chosen centers represent worst. */
function chooseInitialCenters(bins: HistogramBin[], centerCount: number): OklabColor[] {
  const centers: OklabColor[] = [];
  const candidates = bins.map((bin) => ({ bin, squaredDistance: 1 }));
  while (centers.length < Math.min(centerCount, bins.length)) {
    const { bin: center } = candidates.reduce((best, next) =>
      next.squaredDistance * next.bin.sum.pixelCount > best.squaredDistance * best.bin.sum.pixelCount
        ? next
        : best,
    );
    centers.push(center);
    for (const candidate of candidates) {
      candidate.squaredDistance = Math.min(
        candidate.squaredDistance,
        getSquaredDistance(candidate.bin, center),
      );
    }
  }
  return centers;
}

/** Assigns each bin to its nearest center, and returns the clusters that received any. */
function assignBins(bins: HistogramBin[], centers: OklabColor[]): ColorSum[] {
  const clusters = centers.map((center) => ({ center, sum: createColorSum() }));
  for (const bin of bins) {
    let nearest = createColorSum();
    let nearestDistance = Infinity;
    for (const { center, sum } of clusters) {
      const distance = getSquaredDistance(bin, center);
      if (distance >= nearestDistance) continue;
      nearest = sum;
      nearestDistance = distance;
    }
    nearest.red += bin.sum.red;
    nearest.green += bin.sum.green;
    nearest.blue += bin.sum.blue;
    nearest.pixelCount += bin.sum.pixelCount;
  }
  return clusters.map(({ sum }) => sum).filter(({ pixelCount }) => pixelCount > 0);
}

/**
 * Returns at most `colorCount` dominant colors, largest share first, by deterministic k-means. An image
 * with fewer colors gives fewer, and a fully transparent one gives none.
 */
export function extractPalette(pixels: PixelBuffer, colorCount: number): DominantColor[] {
  const bins = createHistogram(pixels);
  let clusters = assignBins(bins, chooseInitialCenters(bins, colorCount));
  for (let iteration = 1; iteration < MAX_ITERATION_COUNT; iteration++) {
    const previousClusters = clusters;
    clusters = assignBins(bins, clusters.map(getMeanColor).map(convertRgbToOklab));
    if (clusters.every(({ pixelCount }, index) => pixelCount === previousClusters[index]?.pixelCount)) break;
  }
  const visibleCount = clusters.reduce((total, { pixelCount }) => total + pixelCount, 0);
  return clusters
    .map((cluster) => ({ hex: toHexColor(getMeanColor(cluster)), share: cluster.pixelCount / visibleCount }))
    .sort((first, second) => second.share - first.share);
}
