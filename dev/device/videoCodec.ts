import { createFakeVideoCodec } from '@test/device/fakeVideoCodec';

import type { VideoCodec } from '@/domain/device/video';

import { showBadge } from '../ui/badge';
import { fileStore } from './fileStore';

const TICK_INTERVAL_MS = 350;
const BADGE_TEXT = 'Simulated: this video does not play';

const fakeCodec = createFakeVideoCodec(fileStore, { tickIntervalMs: TICK_INTERVAL_MS });

/** Reads real files, and writes MP4 containers of the planned size whose samples are filler. */
export const videoCodec: VideoCodec = {
  readInfo: fakeCodec.readInfo,
  async transcode(plan, onProgress, signal) {
    await fakeCodec.transcode(plan, onProgress, signal);
    showBadge(BADGE_TEXT);
  },
  async encodeFrames(plan, onProgress, signal) {
    await fakeCodec.encodeFrames(plan, onProgress, signal);
    showBadge(BADGE_TEXT);
  },
};
