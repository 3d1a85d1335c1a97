import type { PixelBuffer } from '@/domain/media';

import type { YieldIfDue } from '../timeSlicer';

export type Color = [red: number, green: number, blue: number];

/** A GIF color table has 256 entries, and the last one is reserved for transparency. */
export const MAX_COLOR_COUNT = 255;

/** With fewer colors, smooth gradients show bands even when the mean error is low. */
const MIN_COLOR_COUNT = 128;
const CHANNELS = [0, 1, 2] as const;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** A set of samples that becomes one palette color. */
interface Cluster {
  samples: Color[];
  mean: Color;
  /** The sum of squared RGB distances from `mean`. */
  squaredError: number;
  /** The channel with the highest variance. */
  splitChannel: (typeof CHANNELS)[number];
  splitPriority: number;
}

/** Picks pixels by the golden ratio sequence, which covers a frame evenly and aligns with no column. */
export function sampleColors({ data, width, height }: PixelBuffer, sampleCount: number): Color[] {
  return Array.from({ length: sampleCount }, (_, sampleIndex) => {
    const offset = Math.floor(((sampleIndex * GOLDEN_RATIO) % 1) * width * height) * 4;
    return [data[offset]!, data[offset + 1]!, data[offset + 2]!];
  });
}

function createCluster(samples: Color[]): Cluster {
  const cluster: Cluster = { samples, mean: [0, 0, 0], squaredError: 0, splitChannel: 0, splitPriority: 0 };
  const sampleCount = samples.length;
  for (const channel of CHANNELS) {
    let sum = 0;
    let squareSum = 0;
    for (let index = 0; index < sampleCount; index++) {
      const value = samples[index]![channel];
      sum += value;
      squareSum += value * value;
    }
    cluster.mean[channel] = sum / sampleCount;
    const squaredError = squareSum - (sum * sum) / sampleCount;
    cluster.squaredError += squaredError;
    // The square root keeps a large background from taking the colors that a small subject needs.
    const splitPriority = squaredError / Math.sqrt(sampleCount);
    if (splitPriority > cluster.splitPriority) {
      cluster.splitChannel = channel;
      cluster.splitPriority = splitPriority;
    }
  }
  return cluster;
}

function splitCluster({ samples, mean, splitChannel }: Cluster): Cluster[] {
  const threshold = mean[splitChannel];
  return [
    createCluster(samples.filter((sample) => sample[splitChannel] <= threshold)),
    createCluster(samples.filter((sample) => sample[splitChannel] > threshold)),
  ];
}

/**
 * Reduces `samples` to at most MAX_COLOR_COUNT colors by splitting clusters at their mean. It stops earlier
 * once the mean squared RGB error is within `toleratedSquaredError`, since fewer colors compress better.
 * gifenc's `quantize` is not used because it is one call that blocks Hermes for over a second.
 */
export async function buildPalette(
  samples: Color[],
  toleratedSquaredError: number,
  yieldIfDue: YieldIfDue,
): Promise<Color[]> {
  const clusters = [createCluster(samples)];
  const computeMeanError = () =>
    clusters.reduce((sum, { squaredError }) => sum + squaredError, 0) / samples.length;

  while (clusters.length < MAX_COLOR_COUNT) {
    await yieldIfDue();
    if (clusters.length >= MIN_COLOR_COUNT && computeMeanError() <= toleratedSquaredError) break;
    const next = clusters.reduce((first, second) =>
      second.splitPriority > first.splitPriority ? second : first,
    );
    if (next.splitPriority === 0) break;
    clusters.splice(clusters.indexOf(next), 1, ...splitCluster(next));
  }
  return clusters.map(({ mean: [red, green, blue] }) => [
    Math.round(red),
    Math.round(green),
    Math.round(blue),
  ]);
}
