import type { Size } from '@/domain/geometry';
import type { PixelBuffer } from '@/domain/media';

import type { YieldIfDue } from '../timeSlicer';
import { MAX_COLOR_COUNT, type Color } from './palette';

export const TRANSPARENT_INDEX = MAX_COLOR_COUNT;
/** Marks a lookup table cell that is not computed yet, and a pixel that no frame has drawn yet. */
const NO_INDEX = MAX_COLOR_COUNT;
/** A pixel within this squared RGB distance of the color on the canvas is not drawn again. */
export const MAX_UNCHANGED_SQUARED_DISTANCE = 48;
/** The lookup table has one cell for each color at 6 bits a channel. */
const LOOKUP_CELL_COUNT = 1 << 18;
const PIXELS_PER_STEP = 2048;

/** Converts consecutive frames to indices into one color table. */
export interface FrameIndexer {
  /** 256 entries, so that it includes TRANSPARENT_INDEX. */
  colorTable: Color[];
  /** Pixels that the earlier frames of this indexer already show become TRANSPARENT_INDEX. */
  indexFrame(frame: PixelBuffer, yieldIfDue: YieldIfDue): Promise<Uint8Array>;
}

/** Typed arrays, because an interpreter reads them faster than nested arrays. */
interface IndexerState {
  /** The palette by channel, sorted by green. */
  reds: Uint8Array;
  greens: Uint8Array;
  blues: Uint8Array;
  /** For each green value, the first palette index whose green is not lower. */
  startIndexByGreen: Uint8Array;
  lookupTable: Uint8Array;
  /** The palette index that the canvas shows at each pixel. */
  drawnIndices: Uint8Array;
}

/** Scans outward from `green` in both directions, until the green difference alone rules out the rest. */
function findNearestIndex(state: IndexerState, red: number, green: number, blue: number): number {
  const { reds, greens, blues } = state;
  const colorCount = greens.length;
  const startIndex = state.startIndexByGreen[green]!;
  let nearestIndex = 0;
  let nearestDistance = Infinity;
  for (let step = 1; step >= -1; step -= 2) {
    for (
      let index = step > 0 ? startIndex : startIndex - 1;
      index >= 0 && index < colorCount;
      index += step
    ) {
      const greenDelta = greens[index]! - green;
      if (greenDelta * greenDelta >= nearestDistance) break;
      const redDelta = reds[index]! - red;
      const blueDelta = blues[index]! - blue;
      const distance = redDelta * redDelta + greenDelta * greenDelta + blueDelta * blueDelta;
      if (distance < nearestDistance) {
        nearestDistance = distance;
        nearestIndex = index;
      }
    }
  }
  return nearestIndex;
}

/** Sets `indices` for the changed pixels from `startPixel` up to, but excluding, `endPixel`. */
function indexPixels(
  state: IndexerState,
  data: Uint8Array,
  indices: Uint8Array,
  startPixel: number,
  endPixel: number,
): void {
  const { reds, greens, blues, lookupTable, drawnIndices } = state;
  for (let pixel = startPixel, offset = startPixel * 4; pixel < endPixel; pixel++, offset += 4) {
    const red = data[offset]!;
    const green = data[offset + 1]!;
    const blue = data[offset + 2]!;

    const drawnIndex = drawnIndices[pixel]!;
    if (drawnIndex !== NO_INDEX) {
      const redDelta = reds[drawnIndex]! - red;
      const greenDelta = greens[drawnIndex]! - green;
      const blueDelta = blues[drawnIndex]! - blue;
      const distance = redDelta * redDelta + greenDelta * greenDelta + blueDelta * blueDelta;
      if (distance <= MAX_UNCHANGED_SQUARED_DISTANCE) continue;
    }

    const cell = ((red >> 2) << 12) | ((green >> 2) << 6) | (blue >> 2);
    let index = lookupTable[cell]!;
    if (index === NO_INDEX) {
      index = findNearestIndex(state, red, green, blue);
      lookupTable[cell] = index;
    }
    if (index !== drawnIndex) {
      indices[pixel] = index;
      drawnIndices[pixel] = index;
    }
  }
}

export function createFrameIndexer(palette: Color[], size: Size): FrameIndexer {
  const pixelCount = size.width * size.height;
  const colors = [...palette].sort((first, second) => first[1] - second[1]);
  const greens = Uint8Array.from(colors, (color) => color[1]);
  const state: IndexerState = {
    reds: Uint8Array.from(colors, (color) => color[0]),
    greens,
    blues: Uint8Array.from(colors, (color) => color[2]),
    startIndexByGreen: Uint8Array.from({ length: 256 }, (_, green) => {
      const index = greens.findIndex((value) => value >= green);
      return index < 0 ? greens.length : index;
    }),
    lookupTable: new Uint8Array(LOOKUP_CELL_COUNT).fill(NO_INDEX),
    drawnIndices: new Uint8Array(pixelCount).fill(NO_INDEX),
  };

  return {
    colorTable: Array.from({ length: TRANSPARENT_INDEX + 1 }, (_, index) => colors[index] ?? [0, 0, 0]),
    async indexFrame(frame, yieldIfDue) {
      const indices = new Uint8Array(pixelCount).fill(TRANSPARENT_INDEX);
      for (let startPixel = 0; startPixel < pixelCount; startPixel += PIXELS_PER_STEP) {
        indexPixels(
          state,
          frame.data,
          indices,
          startPixel,
          Math.min(startPixel + PIXELS_PER_STEP, pixelCount),
        );
        await yieldIfDue();
      }
      return indices;
    },
  };
}
