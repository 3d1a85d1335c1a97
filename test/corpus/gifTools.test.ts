import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import type { Size } from '@/domain/geometry';
import { planClipFrames } from '@/domain/gif/timing';
import type { PixelBuffer, VideoInput } from '@/domain/media';
import { getGifSize } from '@/tools/gif-maker/gifSize';
import { createClipGifTask } from '@/tools/gif-maker/gifTasks';
import { convertGifToMp4 } from '@/tools/gif-to-mp4/convertGifToMp4';

import { createTestDevice } from '../device/createTestDevice';
import { createFfmpegFrameExtractor, createFfmpegVideoCodec } from '../device/ffmpegVideoCodec';
import { toPath } from '../device/nodeFileStore';
import { readGifFrame, readGifInfo } from '../support/gifFixtures';
import { getPixel, readPixels } from '../support/imageFixtures';
import { createServiceHarness, type ServiceHarness } from '../support/serviceHarness';
import { corpusFiles, corpusVideos } from './manifest';

/** Frames are compared at this size, which averages out the noise of the codecs. */
const COMPARISON_SIDE_PX = 16;
const ODD_WIDTH_PX = 241;
const SECOND_FRAME_TIME_MS = 410;

async function createFfmpegHarness(): Promise<ServiceHarness> {
  const device = await createTestDevice();
  device.videoCodec = createFfmpegVideoCodec();
  device.videoFrames = createFfmpegFrameExtractor();
  return createServiceHarness(device);
}

function probeVideo(videoPath: string): { stream: Record<string, unknown>; frameTimesMs: number[] } {
  const entries = 'stream=codec_name,width,height,duration:frame=best_effort_timestamp_time';
  const { streams, frames } = JSON.parse(
    execFileSync('ffprobe', ['-v', 'error', '-show_entries', entries, '-of', 'json', videoPath], {
      encoding: 'utf8',
    }),
  );
  return {
    stream: streams[0],
    frameTimesMs: frames.map((frame: Record<string, string>) =>
      Math.round(Number(frame.best_effort_timestamp_time) * 1000),
    ),
  };
}

function decodeRgbFrames(videoPath: string): Buffer {
  const outputArguments = [
    '-vsync',
    'passthrough',
    '-enc_time_base',
    '1/1000',
    '-pix_fmt',
    'rgb24',
    '-f',
    'rawvideo',
    '-',
  ];
  return execFileSync('ffmpeg', ['-v', 'error', '-i', videoPath, ...outputArguments], { maxBuffer: 2 ** 30 });
}

function reduceImage(image: sharp.Sharp): Promise<Buffer> {
  return image.resize(COMPARISON_SIDE_PX, COMPARISON_SIDE_PX, { fit: 'fill' }).raw().toBuffer();
}

function getMeanDifference(first: ArrayLike<number>, second: ArrayLike<number>): number {
  return (
    Array.from(first).reduce((sum, value, index) => sum + Math.abs(value - (second[index] ?? NaN)), 0) /
    first.length
  );
}

describe.each(corpusFiles.filter(({ format }) => format === 'gif'))('GIF to MP4 on $path', (file) => {
  let videoPath: string;
  let probe: ReturnType<typeof probeVideo>;

  beforeAll(async () => {
    const harness = await createFfmpegHarness();
    const input = await harness.importImage(readFileSync(file.absolutePath), path.basename(file.path));
    videoPath = toPath((await harness.runStep((context) => convertGifToMp4(context, input))).uri);
    probe = probeVideo(videoPath);
  });

  it('starts every frame when a browser would', async () => {
    const { delay = [0] } = await readGifInfo(readFileSync(file.absolutePath));
    let durationMs = 0;
    const startTimesMs = delay.map((delayMs) => {
      const startMs = durationMs;
      durationMs += delayMs <= 10 ? 100 : delayMs;
      return startMs;
    });
    expect(probe.frameTimesMs.slice(0, file.frameCount)).toEqual(startTimesMs);
    expect(Math.abs(Number(probe.stream.duration) * 1000 - durationMs)).toBeLessThan(50);
  });

  it('is H.264 with even sides that encoders accept, and the aspect ratio of the GIF', () => {
    const {
      codec_name: codecName,
      width,
      height,
    } = probe.stream as { codec_name: string; width: number; height: number };
    expect([codecName, width % 2, height % 2]).toEqual(['h264', 0, 0]);
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(176);
    expect(width / height).toBeCloseTo(file.displayWidth / file.displayHeight, 1);
  });

  it('shows each frame as libvips composites it, on white', async () => {
    const { width, height } = probe.stream as { width: number; height: number };
    const rgbFrames = decodeRgbFrames(videoPath);
    const frameLength = width * height * 3;
    for (let page = 0; page < file.frameCount; page++) {
      const rgbFrame = rgbFrames.subarray(page * frameLength, (page + 1) * frameLength);
      const flattenedFrame = await sharp(file.absolutePath, { page })
        .flatten({ background: 'white' })
        .resize(width, height, { fit: 'fill', kernel: 'nearest' })
        .png()
        .toBuffer();
      const expected = await reduceImage(sharp(flattenedFrame));
      const actual = await reduceImage(sharp(rgbFrame, { raw: { width, height, channels: 3 } }));
      expect(getMeanDifference(actual, expected)).toBeLessThan(6);
    }
  });
});

/** Returns the frame that is displayed at `timeMs`. */
function extractPngFrame(videoPath: string, timeMs: number, { width, height }: Size): Buffer {
  const filter = `trim=end=${(timeMs + 1) / 1000},scale=${width}:${height},reverse`;
  const outputArguments = ['-vf', filter, '-frames:v', '1', '-c:v', 'png', '-f', 'image2pipe', '-'];
  return execFileSync('ffmpeg', ['-v', 'error', '-t', '1', '-i', videoPath, ...outputArguments]);
}

function readColumn(pixels: PixelBuffer, x: number): number[] {
  return Array.from({ length: pixels.height }, (_, y) => getPixel(pixels, x, y)).flat();
}

it.each(corpusVideos)('GIF Maker keeps the edge pixels of $path at an odd width', async (file) => {
  const harness = await createFfmpegHarness();
  const [input] = (await harness.importFiles(
    [{ name: 'clip', bytes: readFileSync(file.absolutePath) }],
    'video',
  )) as [VideoInput];
  const framePlan = planClipFrames({ startMs: 210, endMs: 610, frameRate: 5 });
  const task = createClipGifTask(input, framePlan, {
    size: getGifSize(input, ODD_WIDTH_PX),
    isLooping: true,
  });
  const { items } = await harness.runTask(task);

  const frame = await readGifFrame(readFileSync(toPath(items[0]?.outputs[0]?.uri ?? '')), 1);
  expect(frame.width).toBe(ODD_WIDTH_PX);
  expect(frame.height).toBe(Math.round((ODD_WIDTH_PX * input.height) / input.width));
  const sourceFrame = await readPixels(extractPngFrame(file.absolutePath, SECOND_FRAME_TIME_MS, frame));
  for (const edgeX of [0, ODD_WIDTH_PX - 1]) {
    expect(getMeanDifference(readColumn(frame, edgeX), readColumn(sourceFrame, edgeX))).toBeLessThan(10);
  }
});
