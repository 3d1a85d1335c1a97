import { GIFEncoder } from 'gifenc';

import type { ProgressListener } from '@/domain/device/video';
import type { Size } from '@/domain/geometry';
import type { GifSourceKind } from '@/domain/gif/sizeEstimate';
import type { PixelBuffer } from '@/domain/media';

import { createTimeSlicer, type YieldIfDue } from '../timeSlicer';
import {
  createFrameIndexer,
  MAX_UNCHANGED_SQUARED_DISTANCE,
  TRANSPARENT_INDEX,
  type FrameIndexer,
} from './frameIndexer';
import { buildPalette, sampleColors, type Color } from './palette';

const PALETTE_SAMPLE_COUNT = 16_384;
/** About one a second in the longest clip. */
const MAX_SAMPLED_FRAME_COUNT = 16;
const DISPOSAL_KEEP_CANVAS = 1;
const REPEAT_FOREVER = 0;
const REPEAT_NEVER = -1;

export interface GifRequest {
  /**
   * `clip` shares one palette among all frames and stores only the pixels that change. `photos` gives each
   * frame a palette of its own.
   */
  sourceKind: GifSourceKind;
  size: Size;
  /** One entry a frame, from `planClipFrames` or `computeFrameDelays`. */
  delaysMs: number[];
  isLooping: boolean;
  /**
   * Resolves to an opaque frame of exactly `size`. Frames are read one at a time and in order, except that
   * a clip first reads up to 16 of them for its palette.
   */
  readFrame(frameIndex: number): Promise<PixelBuffer>;
  /** Receives the file in order, about one frame a call, and may keep `bytes`. */
  writeBytes(bytes: Uint8Array): void | Promise<void>;
  /** Called after each frame read is processed. The last fraction is 1. */
  onProgress?: ProgressListener;
}

/** Returns evenly spaced indices that include the first and the last frame. */
function listSampledFrameIndices(frameCount: number): number[] {
  const sampledCount = Math.min(frameCount, MAX_SAMPLED_FRAME_COUNT);
  const stride = (frameCount - 1) / Math.max(1, sampledCount - 1);
  return Array.from({ length: sampledCount }, (_, index) => Math.round(index * stride));
}

async function readCheckedFrame(
  request: GifRequest,
  frameIndex: number,
  yieldIfDue: YieldIfDue,
): Promise<PixelBuffer> {
  await yieldIfDue();
  const frame = await request.readFrame(frameIndex);
  const { width, height } = request.size;
  if (frame.width !== width || frame.height !== height) {
    throw new RangeError(`Frame ${frameIndex} is ${frame.width} × ${frame.height}, not ${width} × ${height}`);
  }
  return frame;
}

async function createIndexer(
  request: GifRequest,
  samples: Color[],
  yieldIfDue: YieldIfDue,
): Promise<FrameIndexer> {
  // A clip gains little from a palette that is more exact than its test for unchanged pixels.
  const toleratedSquaredError = request.sourceKind === 'clip' ? MAX_UNCHANGED_SQUARED_DISTANCE : 0;
  return createFrameIndexer(await buildPalette(samples, toleratedSquaredError, yieldIfDue), request.size);
}

/**
 * Encodes an animated GIF with one frame in memory at a time. It yields to the event loop about every
 * 30 ms; only the LZW compression of a frame is indivisible. Throws `cancelled` within one frame of an
 * abort. After any failure the caller deletes the partial output.
 */
export async function writeGif(request: GifRequest, signal: AbortSignal): Promise<void> {
  const { sourceKind, size, delaysMs, isLooping, writeBytes, onProgress } = request;
  if (delaysMs.length === 0) throw new RangeError('delaysMs is empty');

  const yieldIfDue = createTimeSlicer(signal);
  const sampledIndices = sourceKind === 'clip' ? listSampledFrameIndices(delaysMs.length) : [];
  let finishedStepCount = 0;
  const reportStep = () => {
    finishedStepCount++;
    onProgress?.(finishedStepCount / (sampledIndices.length + delaysMs.length));
  };

  const clipSamples: Color[][] = [];
  for (const frameIndex of sampledIndices) {
    const frame = await readCheckedFrame(request, frameIndex, yieldIfDue);
    clipSamples.push(sampleColors(frame, Math.ceil(PALETTE_SAMPLE_COUNT / sampledIndices.length)));
    reportStep();
  }
  const clipIndexer =
    sourceKind === 'clip' ? await createIndexer(request, clipSamples.flat(), yieldIfDue) : null;

  const encoder = GIFEncoder({ auto: false });
  encoder.writeHeader();
  for (const [frameIndex, delayMs] of delaysMs.entries()) {
    const frame = await readCheckedFrame(request, frameIndex, yieldIfDue);
    const indexer =
      clipIndexer ?? (await createIndexer(request, sampleColors(frame, PALETTE_SAMPLE_COUNT), yieldIfDue));
    const reusesPalette = clipIndexer !== null && frameIndex > 0;

    encoder.writeFrame(await indexer.indexFrame(frame, yieldIfDue), size.width, size.height, {
      first: frameIndex === 0,
      palette: reusesPalette ? undefined : indexer.colorTable,
      transparent: reusesPalette,
      transparentIndex: TRANSPARENT_INDEX,
      dispose: DISPOSAL_KEEP_CANVAS,
      delay: delayMs,
      repeat: isLooping ? REPEAT_FOREVER : REPEAT_NEVER,
    });
    if (frameIndex === delaysMs.length - 1) encoder.finish();
    await writeBytes(encoder.bytes());
    encoder.reset();
    reportStep();
  }
}
