import { videoCodecModule } from '@modules/video-codec/VideoCodecModule';
import { randomUUID } from 'expo-crypto';
import type { ProgressListener, VideoCodec } from '@/domain/device/video';
import { throwIfAborted } from '@/domain/errors';
import { clampNumber } from '@/domain/geometry';
import { runAbortable } from './abortableCalls';
import { fileStore } from './fileStore';
import { toVideoError } from './videoErrors';
import { DEFAULT_FRAME_RATE } from './videoFrameSampling';

/** How long a cancelled job may take to release its codecs. A blocked decoder never settles the job. */
const CANCEL_TIMEOUT_MS = 3000;

async function runJob(
  startJob: (jobId: string) => Promise<void>,
  outputUri: string,
  onProgress: ProgressListener,
  signal: AbortSignal,
): Promise<void> {
  const jobId = randomUUID();
  let maxFraction = 0;
  const subscription = videoCodecModule.addListener('onJobProgress', (event) => {
    if (event.jobId !== jobId || event.fraction <= maxFraction) return;
    maxFraction = clampNumber(event.fraction, 0, 1);
    onProgress(maxFraction);
  });
  const cancelJob = (): void => videoCodecModule.cancelJob(jobId);
  signal.addEventListener('abort', cancelJob);
  try {
    await runAbortable(() => startJob(jobId), signal, CANCEL_TIMEOUT_MS);
    // An abort that arrives while the file is being finalized does not stop the native job.
    throwIfAborted(signal);
  } catch (error) {
    if (signal.aborted) await fileStore.deletePath(outputUri);
    throw toVideoError(error, 'encode-failed');
  } finally {
    signal.removeEventListener('abort', cancelJob);
    subscription.remove();
  }
  onProgress(1);
}

async function getFileBitrate(uri: string, durationMs: number): Promise<number> {
  const byteCount = (await fileStore.getSize(uri)) ?? 0;
  return (byteCount * 8) / (durationMs / 1000);
}

export const videoCodec: VideoCodec = {
  async readInfo(uri) {
    try {
      const info = await videoCodecModule.readInfo(uri);
      return {
        width: info.width,
        height: info.height,
        durationMs: Math.round(info.durationMs),
        // A fragmented MP4 can declare neither rate.
        frameRate: info.frameRate || DEFAULT_FRAME_RATE,
        videoBitrate: Math.round(info.videoBitrate || (await getFileBitrate(uri, info.durationMs))),
        hasAudio: info.hasAudio,
        isHdr: info.isHdr,
      };
    } catch (error) {
      throw toVideoError(error, 'file-unreadable');
    }
  },

  async transcode({ inputUri, outputUri, ...plan }, onProgress, signal) {
    const settings = {
      ...plan,
      videoBitrate: Math.round(plan.videoBitrate),
      audioBitrate: plan.audioBitrate === null ? null : Math.round(plan.audioBitrate),
    };
    await runJob(
      (jobId) => videoCodecModule.transcode(jobId, inputUri, outputUri, settings),
      outputUri,
      onProgress,
      signal,
    );
  },

  async encodeFrames({ outputUri, ...plan }, onProgress, signal) {
    const sequence = { ...plan, videoBitrate: Math.round(plan.videoBitrate) };
    await runJob(
      (jobId) => videoCodecModule.encodeFrames(jobId, outputUri, sequence),
      outputUri,
      onProgress,
      signal,
    );
  },
};
