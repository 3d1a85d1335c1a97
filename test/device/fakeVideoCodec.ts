import type { FileStore } from '@/domain/device/storage';
import type { ProgressListener, VideoCodec } from '@/domain/device/video';
import { AppError, throwIfAborted, type ErrorCode } from '@/domain/errors';
import type { VideoInfo } from '@/domain/media';
import { readVideoStructure } from '@/formats/video/readVideoStructure';

import { buildLocationBox, buildMp4, createAudioTrack, createVideoTrack } from '../support/mp4Builder';

const TICK_COUNT = 10;
const PARTIAL_FILE_LENGTH = 1024;

/** Read at each call, so a test may change the object between calls. */
export interface FakeVideoCodecOptions {
  /** The time between the ten progress ticks of a call. Defaults to 0. */
  tickIntervalMs?: number;
  /** The video track of call N is `1 + sizeDeviations[N]` times its planned size. The last entry repeats. */
  sizeDeviations?: number[];
  /** After reporting this fraction, the call waits until it is aborted. */
  stallAtFraction?: number;
  /** The call fails halfway with this code. */
  failureCode?: ErrorCode;
  /** The call reports success for a file without a video track. */
  dropsVideoTrack?: boolean;
  /** The output gets a location box, as from an encoder that copies metadata. */
  copiesLocation?: boolean;
}

interface Output {
  outputUri: string;
  width: number;
  height: number;
  durationMs: number;
  frameRate: number;
  videoBitrate: number;
  audioBitrate: number | null;
}

/** Resolves after `delayMs`, or never when it is null. Rejects as soon as `signal` is aborted. */
function waitUnlessAborted(delayMs: number | null, signal: AbortSignal): Promise<void> {
  throwIfAborted(signal);
  return new Promise((resolve, reject) => {
    const handleTimeout = (): void => {
      signal.removeEventListener('abort', handleAbort);
      resolve();
    };
    const timer = delayMs === null ? undefined : setTimeout(handleTimeout, delayMs);
    const handleAbort = (): void => {
      clearTimeout(timer);
      reject(new AppError('cancelled', 'The signal was aborted'));
    };
    signal.addEventListener('abort', handleAbort);
  });
}

function buildOutput(output: Output, sizeDeviation: number, options: FakeVideoCodecOptions): Uint8Array {
  const getByteCount = (bitrate: number): number => Math.ceil((bitrate * output.durationMs) / 8000);
  const videoTrack = createVideoTrack(getByteCount(output.videoBitrate * (1 + sizeDeviation)));
  return buildMp4({
    ...output,
    tracks: [
      ...(options.dropsVideoTrack ? [] : [videoTrack]),
      ...(output.audioBitrate === null ? [] : [createAudioTrack(getByteCount(output.audioBitrate))]),
    ],
    movieBoxes: options.copiesLocation ? [buildLocationBox()] : [],
  });
}

/** Writes real MP4 containers of the planned size, whose samples are filler. Uses no Node API. */
export function createFakeVideoCodec(files: FileStore, options: FakeVideoCodecOptions = {}): VideoCodec {
  let callCount = 0;

  async function readInfo(uri: string): Promise<VideoInfo> {
    const handle = await files.openFile(uri, 'read');
    try {
      const { hasVideo, width, height, durationMs, frameRate, videoBitrate, hasAudio, isHdr } =
        readVideoStructure(handle);
      if (!hasVideo) throw new AppError('unsupported-codec', `${uri} has no video track`);
      return { width, height, durationMs, frameRate, videoBitrate, hasAudio, isHdr };
    } finally {
      await handle.close();
    }
  }

  async function writeOutput(
    output: Output,
    onProgress: ProgressListener,
    signal: AbortSignal,
  ): Promise<void> {
    if (output.width % 2 !== 0 || output.height % 2 !== 0) {
      throw new AppError('encode-failed', `Size ${output.width} × ${output.height} is not even`);
    }
    const sizeDeviation = options.sizeDeviations?.[callCount++] ?? options.sizeDeviations?.at(-1) ?? 0;
    try {
      await files.writeBytes(output.outputUri, new Uint8Array(PARTIAL_FILE_LENGTH));
      for (let tickNumber = 1; tickNumber <= TICK_COUNT; tickNumber++) {
        await waitUnlessAborted(options.tickIntervalMs ?? 0, signal);
        const fraction = tickNumber / TICK_COUNT;
        onProgress(fraction);
        if (fraction >= (options.stallAtFraction ?? Infinity)) await waitUnlessAborted(null, signal);
        if (options.failureCode && fraction >= 0.5)
          throw new AppError(options.failureCode, 'Simulated failure');
      }
      throwIfAborted(signal);
      await files.writeBytes(output.outputUri, buildOutput(output, sizeDeviation, options));
    } catch (error) {
      await files.deletePath(output.outputUri);
      throw error;
    }
  }

  return {
    readInfo,
    async transcode(plan, onProgress, signal) {
      const source = await readInfo(plan.inputUri);
      const durationMs = Math.round(Math.min(plan.endMs, source.durationMs) - plan.startMs);
      const frameRate = Math.min(plan.maxFrameRate, source.frameRate);
      const audioBitrate = source.hasAudio ? plan.audioBitrate : null;
      await writeOutput({ ...plan, durationMs, frameRate, audioBitrate }, onProgress, signal);
    },
    async encodeFrames(plan, onProgress, signal) {
      const durationMs = Math.round(plan.frames.reduce((sum, frame) => sum + frame.durationMs, 0));
      const frameRate = (1000 * plan.frames.length) / durationMs;
      await writeOutput({ ...plan, durationMs, frameRate, audioBitrate: null }, onProgress, signal);
    },
  };
}
