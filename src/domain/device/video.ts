import type { Size } from '../geometry';
import type { VideoInfo } from '../media';

/** Receives a fraction from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** H.264 and AAC in MP4, SDR BT.709. `width` and `height` are as displayed, and even. */
export interface TranscodePlan extends Size {
  inputUri: string;
  outputUri: string;
  /** Bits per second. */
  videoBitrate: number;
  /** Bits per second, or null for an output without an audio track. */
  audioBitrate: number | null;
  maxFrameRate: number;
  startMs: number;
  endMs: number;
}

export interface TimedFrame {
  /** An opaque image of the plan's size. */
  uri: string;
  durationMs: number;
}

/** A silent H.264 MP4. `width` and `height` are even. */
export interface FrameSequencePlan extends Size {
  frames: TimedFrame[];
  outputUri: string;
  videoBitrate: number;
}

/**
 * Executes plans and decides nothing. A failed or aborted call deletes its partial output. Failures:
 * `file-unreadable`, `unsupported-codec`, `encode-failed`, `encoder-stalled`, `not-enough-space`,
 * `cancelled`, and `interrupted` when the system stops the encoder in the background.
 */
export interface VideoCodec {
  readInfo(uri: string): Promise<VideoInfo>;
  transcode(plan: TranscodePlan, onProgress: ProgressListener, signal: AbortSignal): Promise<void>;
  encodeFrames(plan: FrameSequencePlan, onProgress: ProgressListener, signal: AbortSignal): Promise<void>;
}

export interface FrameRequest {
  timeMs: number;
  /** The frame is reduced to fit this size, and never enlarged. */
  maxSize: Size;
  /** Where the upright frame is written, as PNG. */
  outputUri: string;
}

export interface VideoFrameReader {
  /** Writes the exact frame that is displayed at each request's time. */
  writeFrames(requests: FrameRequest[], signal: AbortSignal): Promise<void>;
  release(): void;
}

export interface VideoFrameExtractor {
  openVideo(uri: string, signal: AbortSignal): Promise<VideoFrameReader>;
  /** Writes an upright JPEG, at most `maxSide` px a side, of a frame near `timeMs`. Fast, but not exact. */
  writeThumbnail(uri: string, timeMs: number, maxSide: number, outputUri: string): Promise<void>;
}
