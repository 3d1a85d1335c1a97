import { spawn } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import type { ProgressListener, VideoCodec, VideoFrameExtractor } from '@/domain/device/video';
import { AppError, throwIfAborted } from '@/domain/errors';
import { limitSize, scaleSize, type Size } from '@/domain/geometry';
import type { VideoInfo } from '@/domain/media';

import { toPath } from './nodeFileStore';
import { createTestDirectory } from './testDirectories';

/** Average-bitrate control in one pass, which misses its target much as a hardware encoder does. */
const ENCODER_ARGUMENTS = ['-c:v', 'libx264', '-preset', 'ultrafast', '-pix_fmt', 'yuv420p', '-f', 'mp4'];

interface ProbedStream extends Size {
  codec_type: string;
  avg_frame_rate: string;
  bit_rate: string;
  color_transfer?: string;
  side_data_list?: { rotation?: number }[];
}

/** Resolves with the standard output. Throws `cancelled`, or `encode-failed` with the standard error. */
function runProgram(
  program: string,
  programArguments: string[],
  signal?: AbortSignal,
  onOutput?: (text: string) => void,
): Promise<string> {
  if (signal) throwIfAborted(signal);
  return new Promise((resolve, reject) => {
    const child = spawn(program, ['-v', 'error', ...programArguments], { stdio: ['ignore', 'pipe', 'pipe'] });
    const killChild = (): void => void child.kill('SIGKILL');
    let output = '';
    let errorOutput = '';
    signal?.addEventListener('abort', killChild);
    child.stdout.setEncoding('utf8').on('data', (text: string) => {
      output += text;
      onOutput?.(text);
    });
    child.stderr.setEncoding('utf8').on('data', (text: string) => (errorOutput += text));
    child.on('error', reject).on('close', (exitCode) => {
      signal?.removeEventListener('abort', killChild);
      if (signal?.aborted) reject(new AppError('cancelled', 'The signal was aborted'));
      else if (exitCode === 0) resolve(output);
      else reject(new AppError('encode-failed', `${program} exited with ${exitCode}: ${errorOutput}`));
    });
  });
}

async function readInfo(uri: string): Promise<VideoInfo> {
  const output = await runProgram('ffprobe', ['-show_streams', '-show_format', '-of', 'json', toPath(uri)]);
  const { streams, format }: { streams: ProbedStream[]; format: { duration: string } } = JSON.parse(output);
  const video = streams.find((stream) => stream.codec_type === 'video');
  if (!video) throw new AppError('unsupported-codec', `${uri} has no video track`);
  const isSideways = video.side_data_list?.some(({ rotation = 0 }) => Math.abs(rotation) % 180 === 90);
  const [frameCount = 0, seconds = 1] = video.avg_frame_rate.split('/').map(Number);
  return {
    width: isSideways ? video.height : video.width,
    height: isSideways ? video.width : video.height,
    durationMs: Math.round(Number(format.duration) * 1000),
    frameRate: frameCount / seconds,
    videoBitrate: Number(video.bit_rate),
    hasAudio: streams.some((stream) => stream.codec_type === 'audio'),
    isHdr: ['smpte2084', 'arib-std-b67'].includes(video.color_transfer ?? ''),
  };
}

function prepareOutputPath(outputUri: string): string {
  const outputPath = toPath(outputUri);
  fs.mkdirSync(path.dirname(outputPath), { recursive: true });
  return outputPath;
}

async function runEncoder(
  inputArguments: string[],
  output: { outputUri: string; videoBitrate: number; durationMs: number },
  onProgress: ProgressListener,
  signal: AbortSignal,
): Promise<void> {
  const outputPath = prepareOutputPath(output.outputUri);
  const outputArguments = [...ENCODER_ARGUMENTS, '-b:v', `${output.videoBitrate}`, '-y', outputPath];
  try {
    await runProgram(
      'ffmpeg',
      ['-progress', 'pipe:1', ...inputArguments, ...outputArguments],
      signal,
      (text) => {
        const microseconds = /out_time_us=(\d+)/.exec(text)?.[1];
        if (microseconds) onProgress(Math.min(1, Number(microseconds) / 1000 / output.durationMs));
      },
    );
    onProgress(1);
  } catch (error) {
    fs.rmSync(outputPath, { force: true });
    throw error;
  }
}

/** Needs ffmpeg and ffprobe on the PATH. It copies the input's tags, so that tests prove their removal. */
export function createFfmpegVideoCodec(): VideoCodec {
  return {
    readInfo,
    async transcode(plan, onProgress, signal) {
      const { frameRate } = await readInfo(plan.inputUri);
      const durationMs = plan.endMs - plan.startMs;
      const rateFilter = frameRate > plan.maxFrameRate ? `fps=${plan.maxFrameRate},` : '';
      const inputArguments = [
        ...[
          '-ss',
          `${plan.startMs}ms`,
          '-t',
          `${durationMs}ms`,
          '-i',
          toPath(plan.inputUri),
          '-map',
          '0:v:0',
        ],
        ...[
          '-vf',
          `${rateFilter}scale=${plan.width}:${plan.height}:flags=bilinear,setsar=1`,
          '-vsync',
          'vfr',
        ],
        ...(plan.audioBitrate === null
          ? []
          : ['-map', '0:a:0?', '-c:a', 'aac', '-b:a', `${plan.audioBitrate}`]),
        ...['-aac_coder', 'fast', '-ac', '2'],
      ];
      await runEncoder(inputArguments, { ...plan, durationMs }, onProgress, signal);
    },
    async encodeFrames(plan, onProgress, signal) {
      // An MP4's last frame has no duration of its own here, so it is repeated 1 ms before the end.
      const frames = plan.frames.flatMap((frame, index) =>
        index < plan.frames.length - 1
          ? [frame]
          : [frame.durationMs - 1, 1].map((durationMs) => ({ ...frame, durationMs })),
      );
      const entries = frames.map(({ uri, durationMs }) => {
        const quotedPath = toPath(uri).replaceAll("'", "'\\''");
        return `file '${quotedPath}'\noption framerate 1000\nduration ${durationMs / 1000}\n`;
      });
      const listPath = path.join(createTestDirectory(), 'frames.txt');
      fs.writeFileSync(listPath, entries.join(''));
      const durationMs = frames.reduce((sum, frame) => sum + frame.durationMs, 0);
      const inputArguments = ['-f', 'concat', '-safe', '0', '-i', listPath, '-vsync', 'vfr'];
      await runEncoder(inputArguments, { ...plan, durationMs }, onProgress, signal);
    },
  };
}

/** Returns the presentation times of the frames, ascending, in milliseconds. */
async function readFrameTimes(uri: string, signal?: AbortSignal): Promise<number[]> {
  const entryArguments = ['-select_streams', 'v:0', '-show_entries', 'packet=pts_time', '-of', 'json'];
  const output = await runProgram('ffprobe', [...entryArguments, toPath(uri)], signal);
  const { packets }: { packets: { pts_time: string }[] } = JSON.parse(output);
  return packets
    .map((packet) => Number(packet.pts_time) * 1000)
    .filter((timeMs) => timeMs >= 0)
    .sort((first, second) => first - second);
}

/** Returns the index of the frame that is displayed at `timeMs`. */
function findFrameIndex(frameTimes: number[], timeMs: number): number {
  return Math.max(0, frameTimes.filter((frameTime) => frameTime <= timeMs).length - 1);
}

/** Decodes once for all of `frameIndices`, which ascend, and returns the path of an image for each. */
async function extractFrames(
  uri: string,
  frameIndices: number[],
  { width, height }: Size,
  extension: string,
  signal?: AbortSignal,
): Promise<string[]> {
  const directory = createTestDirectory();
  const filter = `select='${frameIndices.map((index) => `eq(n,${index})`).join('+')}',scale=${width}:${height},setsar=1`;
  const outputArguments = [
    '-vsync',
    'passthrough',
    '-frames:v',
    `${frameIndices.length}`,
    '-start_number',
    '0',
  ];
  const outputPattern = path.join(directory, `%d.${extension}`);
  await runProgram('ffmpeg', ['-i', toPath(uri), '-vf', filter, ...outputArguments, outputPattern], signal);
  return frameIndices.map((_, index) => path.join(directory, `${index}.${extension}`));
}

/** Needs ffmpeg and ffprobe on the PATH. */
export function createFfmpegFrameExtractor(): VideoFrameExtractor {
  return {
    async openVideo(uri, openSignal) {
      const [info, frameTimes] = await Promise.all([readInfo(uri), readFrameTimes(uri, openSignal)]);
      return {
        async writeFrames(requests, signal) {
          const frames = requests.map(({ timeMs, maxSize, outputUri }) => ({
            outputUri,
            index: findFrameIndex(frameTimes, timeMs),
            scale: Math.min(1, maxSize.width / info.width, maxSize.height / info.height),
          }));
          for (const scale of new Set(frames.map((frame) => frame.scale))) {
            const batch = frames.filter((frame) => frame.scale === scale);
            const indices = [...new Set(batch.map((frame) => frame.index))].sort(
              (first, second) => first - second,
            );
            const paths = await extractFrames(uri, indices, scaleSize(info, scale), 'png', signal);
            for (const { index, outputUri } of batch) {
              fs.copyFileSync(paths[indices.indexOf(index)] ?? '', prepareOutputPath(outputUri));
            }
          }
        },
        release: () => undefined,
      };
    },
    async writeThumbnail(uri, timeMs, maxSide, outputUri) {
      const [info, frameTimes] = await Promise.all([readInfo(uri), readFrameTimes(uri)]);
      const [framePath = ''] = await extractFrames(
        uri,
        [findFrameIndex(frameTimes, timeMs)],
        limitSize(info, maxSide),
        'jpg',
      );
      fs.copyFileSync(framePath, prepareOutputPath(outputUri));
    },
  };
}
