import { getDurationSeconds, getEncodedSize, getShortSide, type EncodeSettings } from './encodeSettings';
import { TARGET_FILL_RATIO, VIDEO_RESOLUTIONS, type CompressionPlan } from './planCompression';

const MAX_PASS_COUNT = 3;
const MIN_FILL_RATIO = 0.85;
/** A pass that would grow the file by less than this factor is not worth its time. */
const MIN_USEFUL_GROWTH = 1.05;

export interface MeasuredPass {
  settings: EncodeSettings;
  /** The length of the output file. */
  byteCount: number;
  /** The bitrate of the output's video track. */
  videoBitrate: number;
}

/** Returns the bitrate to request for a file of `targetByteCount`, if the encoder deviates as in `pass`. */
function rescaleBitrate(pass: MeasuredPass, targetByteCount: number): number {
  const missingBitrate = (8 * (targetByteCount - pass.byteCount)) / getDurationSeconds(pass.settings);
  return Math.floor((pass.settings.videoBitrate * (pass.videoBitrate + missingBitrate)) / pass.videoBitrate);
}

function lowerResolution(settings: EncodeSettings): EncodeSettings {
  const resolution = VIDEO_RESOLUTIONS.find(({ shortSide }) => shortSide < getShortSide(settings));
  return { ...settings, ...getEncodedSize(settings, resolution?.shortSide) };
}

/** Returns the settings of the pass that follows `passes`, or null when no further pass is due. */
export function planNextPass(plan: CompressionPlan, passes: MeasuredPass[]): EncodeSettings | null {
  const { maxByteCount, maxVideoBitrate } = plan;
  const lastPass = passes.at(-1);
  if (!lastPass) return plan.settings;
  if (maxByteCount === null || passes.length >= MAX_PASS_COUNT) return null;

  if (lastPass.byteCount > maxByteCount) {
    // Some encoders hold a quality floor whatever the bitrate, and only fewer pixels get below it.
    const isFinalRetry =
      passes.length === MAX_PASS_COUNT - 1 && passes.every((pass) => pass.byteCount > maxByteCount);
    const videoBitrate = rescaleBitrate(
      lastPass,
      maxByteCount * (isFinalRetry ? MIN_FILL_RATIO : TARGET_FILL_RATIO),
    );
    if (videoBitrate <= 0) return null;
    return { ...(isFinalRetry ? lowerResolution(lastPass.settings) : lastPass.settings), videoBitrate };
  }
  if (lastPass.byteCount >= maxByteCount * MIN_FILL_RATIO) return null;

  const previousPass = passes.at(-2);
  const isEncoderSaturated =
    previousPass !== undefined &&
    previousPass.byteCount <= maxByteCount &&
    lastPass.byteCount < previousPass.byteCount * MIN_USEFUL_GROWTH;
  const videoBitrate = Math.floor(
    Math.min(maxVideoBitrate, rescaleBitrate(lastPass, maxByteCount * TARGET_FILL_RATIO)),
  );
  if (isEncoderSaturated || videoBitrate < lastPass.settings.videoBitrate * MIN_USEFUL_GROWTH) return null;
  return { ...lastPass.settings, videoBitrate };
}
