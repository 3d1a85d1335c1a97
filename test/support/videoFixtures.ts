import { buildLocationBox, buildMp4, createAudioTrack, createVideoTrack } from './mp4Builder';

export interface VideoFixtureOptions {
  width?: number;
  height?: number;
  durationMs?: number;
  /** The exact length of the file. */
  byteCount?: number;
  hasAudio?: boolean;
  /** Adds the coordinates 48.8584 N, 2.2945 E. */
  hasGps?: boolean;
}

const AUDIO_BYTES_PER_MS = 16;

/** Returns a valid MP4 container at 30 fps. Its samples are filler, which only the fake codec accepts. */
export function createVideoBytes({
  width = 1920,
  height = 1080,
  durationMs = 5000,
  byteCount = 1_000_000,
  hasAudio = true,
  hasGps = false,
}: VideoFixtureOptions = {}): Uint8Array {
  const buildFile = (videoByteCount: number, audioByteCount: number): Uint8Array =>
    buildMp4({
      width,
      height,
      durationMs,
      tracks: [createVideoTrack(videoByteCount), ...(hasAudio ? [createAudioTrack(audioByteCount)] : [])],
      movieBoxes: hasGps ? [buildLocationBox()] : [],
    });
  const sampleByteCount = byteCount - buildFile(0, 0).length;
  const audioByteCount = hasAudio ? Math.min(durationMs * AUDIO_BYTES_PER_MS, sampleByteCount >> 2) : 0;
  return buildFile(sampleByteCount - audioByteCount, audioByteCount);
}
