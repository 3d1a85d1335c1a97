import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { VIDEO_PRESETS } from '@/domain/video/planCompression';
import { planTrim } from '@/domain/video/planTrim';
import { readVideoMetadata } from '@/formats/video/readVideoMetadata';
import { readVideoStructure } from '@/formats/video/readVideoStructure';
import { compressVideo } from '@/services/video/compressVideo';
import { copyVideo } from '@/services/video/copyVideo';
import { trimVideo } from '@/services/video/trimVideo';
import { withFile } from '@/services/withFile';

import { createFfmpegFrameExtractor, createFfmpegVideoCodec } from '../device/ffmpegVideoCodec';
import { createNodeFileStore, toUri } from '../device/nodeFileStore';
import { createTestDirectory } from '../device/testDirectories';
import { buildLongVideo, compressWithFfmpeg, LONG_VIDEOS, runWithFfmpeg } from '../support/corpusCompression';
import { corpusVideos, getCorpusPath } from './manifest';

const ENCODE_TIMEOUT_MS = 600_000;
const PORTRAIT_VIDEO_PATH = getCorpusPath('video/iphone-6-h264-rotated-gps.mov');
const PRESETS = Object.entries(VIDEO_PRESETS);
const files = createNodeFileStore();
const { signal } = new AbortController();

const createPath = (name: string): string => path.join(createTestDirectory(), name);
const probeVideo = (filePath: string) => createFfmpegVideoCodec().readInfo(toUri(filePath));
const runFfmpeg = (...ffmpegArguments: string[]): string =>
  execFileSync('ffmpeg', ['-v', 'error', '-xerror', ...ffmpegArguments], { encoding: 'utf8' });

/** Hashes every decoded, upright frame of the `v` or `a` stream. */
const hashFrames = (filePath: string, streamType: string): string =>
  runFfmpeg('-i', filePath, '-map', `0:${streamType}`, '-vsync', 'passthrough', '-f', 'md5', '-');

const readStreamTypes = (filePath: string): string[] =>
  JSON.parse(
    execFileSync('ffprobe', ['-v', 'error', '-show_streams', '-of', 'json', filePath], { encoding: 'utf8' }),
  )
    .streams.map((stream: { codec_type: string }) => stream.codec_type)
    .sort();

function readPrivateTags(filePath: string): string[] {
  const groups = [
    '-Keys:all',
    '-UserData:all',
    '-ItemList:all',
    '-XMP:all',
    '-*GPS*',
    '-*Location*',
    '-*Date',
  ];
  const output = execFileSync('exiftool', ['-a', '-s', '-ee', ...groups, '--File:all', filePath], {
    encoding: 'utf8',
  });
  return output.split('\n').filter((line) => line !== '' && !line.endsWith('0000:00:00 00:00:00'));
}

async function copyWithService(inputPath: string, keepsAudio: boolean): Promise<string> {
  const { outputPath } = await runWithFfmpeg(inputPath, (context, input, createOutputUri) =>
    copyVideo(context, input, { keepsAudio }, createOutputUri),
  );
  return outputPath;
}

async function expectCompressedCopy(inputPath: string, preset: (typeof PRESETS)[number][1]): Promise<void> {
  const { input, outputPath } = await compressWithFfmpeg(inputPath, preset);
  const output = await probeVideo(outputPath);

  expect(fs.statSync(outputPath).size).toBeLessThanOrEqual(Math.min(preset.maxByteCount, input.byteCount));
  expect(Math.min(output.width, output.height)).toBeLessThanOrEqual(preset.maxShortSide);
  expect(output.width / output.height).toBeCloseTo(input.width / input.height, 1);
  expect(Math.abs(output.durationMs - input.durationMs)).toBeLessThan(150);
  expect(output.hasAudio).toBe(input.hasAudio);
  expect(readPrivateTags(outputPath)).toEqual([]);
}

describe.each(corpusVideos)('$path', (video) => {
  it('has the structure that ffprobe reports', async () => {
    const expected = await probeVideo(video.absolutePath);
    const structure = await withFile(files, toUri(video.absolutePath), 'read', readVideoStructure);

    expect(structure).toMatchObject({
      width: video.displayWidth,
      height: video.displayHeight,
      hasAudio: expected.hasAudio,
    });
    expect(Math.abs(structure.durationMs - expected.durationMs)).toBeLessThan(50);
    expect(structure.videoBitrate / expected.videoBitrate).toBeCloseTo(1, 1);
  });

  it('lists the location and camera that exiftool finds', async () => {
    const tagArguments = [
      '-json',
      '-n',
      '-GPSLatitude',
      '-GPSLongitude',
      '-Make',
      '-Model',
      video.absolutePath,
    ];
    const [tags] = JSON.parse(execFileSync('exiftool', tagArguments, { encoding: 'utf8' }));
    const { location, camera } = await withFile(files, toUri(video.absolutePath), 'read', readVideoMetadata);

    expect(camera).toBe(tags.Model ? `${tags.Make} ${tags.Model}` : null);
    expect(location).toEqual(
      tags.GPSLatitude
        ? {
            status: 'present',
            latitude: expect.closeTo(tags.GPSLatitude, 4),
            longitude: expect.closeTo(tags.GPSLongitude, 4),
          }
        : { status: video.hasGps ? 'zeroed' : 'absent' },
    );
  });

  it.each(PRESETS)(
    'fits the %s preset',
    (_, preset) => expectCompressedCopy(video.absolutePath, preset),
    ENCODE_TIMEOUT_MS,
  );
});

const REMUXED_VARIANTS = [
  { name: 'fragments', file: 'a.mp4', options: '-c copy -movflags frag_keyframe+empty_moov' },
  { name: 'fragments after a first segment', file: 'a.mp4', options: '-c copy -movflags frag_keyframe' },
  { name: 'DASH fragments', file: 'a.mp4', options: '-c copy -movflags frag_keyframe+dash+global_sidx' },
  {
    name: 'fragments with audio first',
    file: 'a.mp4',
    options: '-map 0:a -map 0:v -c copy -movflags frag_keyframe+empty_moov+omit_tfhd_offset',
  },
  { name: 'a timecode track', file: 'a.mov', options: '-c copy -timecode 01:02:03:04 -movflags faststart' },
  { name: 'ADPCM sound', file: 'a.mov', options: '-c:v copy -c:a adpcm_ima_qt' },
  { name: 'PCM sound', file: 'a.mov', options: '-c:v copy -c:a pcm_s16be' },
];

function remuxVideo({ file, options }: (typeof REMUXED_VARIANTS)[number]): string {
  const outputPath = createPath(file);
  runFfmpeg('-i', PORTRAIT_VIDEO_PATH, ...options.split(' '), outputPath);
  return outputPath;
}

describe.each([
  ...corpusVideos.map((video) => ({ name: video.path, getPath: () => video.absolutePath })),
  ...REMUXED_VARIANTS.map((variant) => ({
    name: `a video with ${variant.name}`,
    getPath: () => remuxVideo(variant),
  })),
])('a lossless copy of $name', ({ getPath }) => {
  let inputPath: string;
  let frameHash: string;
  let strippedPath: string;

  beforeAll(async () => {
    inputPath = getPath();
    frameHash = hashFrames(inputPath, 'v');
    strippedPath = await copyWithService(inputPath, true);
  });

  it('has no tag or data track after stripping', () => {
    expect(readPrivateTags(inputPath)).not.toEqual([]);
    expect(readPrivateTags(strippedPath)).toEqual([]);
    expect(readStreamTypes(strippedPath)).not.toContain('data');
  });

  it('has identical frames and sound after stripping', async () => {
    expect(hashFrames(strippedPath, 'v')).toBe(frameHash);
    if ((await probeVideo(inputPath)).hasAudio)
      expect(hashFrames(strippedPath, 'a')).toBe(hashFrames(inputPath, 'a'));
  });

  it('has the duration that ffprobe reports after stripping', async () => {
    const { durationMs } = await withFile(files, toUri(strippedPath), 'read', readVideoStructure);
    expect(Math.abs(durationMs - (await probeVideo(inputPath)).durationMs)).toBeLessThan(100);
  });

  it('has identical frames and no other track after muting', async () => {
    const mutedPath = await copyWithService(inputPath, false);
    expect(readStreamTypes(mutedPath)).toEqual(['video']);
    expect(hashFrames(mutedPath, 'v')).toBe(frameHash);
  });
});

describe.each(LONG_VIDEOS)('a video of $name', ({ sourcePath, playCount }) => {
  it.each(PRESETS)(
    'fits the %s preset',
    (_, preset) => expectCompressedCopy(buildLongVideo(getCorpusPath(sourcePath), playCount), preset),
    ENCODE_TIMEOUT_MS,
  );
});

it('compresses, without sound, a video whose sound outlasts its picture', async () => {
  const inputPath = createPath('long-sound.mov');
  runFfmpeg('-i', PORTRAIT_VIDEO_PATH, '-c:v', 'copy', '-af', 'apad=whole_dur=8', inputPath);
  const options = { target: { maxShortSide: 240, videoBitrate: 200_000 }, keepsAudio: false } as const;
  const { outputPath } = await runWithFfmpeg(inputPath, (context, input, createOutputUri) =>
    compressVideo(context, input, options, createOutputUri),
  );

  expect(await probeVideo(outputPath)).toMatchObject({
    hasAudio: false,
    durationMs: expect.closeTo(4000, -2),
  });
});

it('trims with no visible loss', async () => {
  const { outputPath } = await runWithFfmpeg(PORTRAIT_VIDEO_PATH, (context, input, createOutputUri) =>
    trimVideo(context, input, planTrim(input, { startMs: 1000, endMs: 3000 }), createOutputUri),
  );
  const filter = '[0:v]settb=1/30,setpts=N[a];[1:v]settb=1/30,setpts=N[b];[a][b]ssim=shortest=1';
  const { stderr } = spawnSync('ffmpeg', [
    '-i',
    outputPath,
    '-ss',
    '1',
    '-i',
    PORTRAIT_VIDEO_PATH,
    '-lavfi',
    filter,
    '-f',
    'null',
    '-',
  ]);

  expect(Number(/All:([\d.]+)/.exec(String(stderr))?.[1])).toBeGreaterThan(0.97);
});

it.each(corpusVideos)(
  'trims $path to half its length in fewer bytes',
  async ({ absolutePath }) => {
    const { input, outputPath } = await runWithFfmpeg(absolutePath, (context, source, createOutputUri) => {
      const settings = planTrim(source, { startMs: 0, endMs: source.durationMs / 2 });
      return trimVideo(context, source, settings, createOutputUri);
    });
    expect(await files.getSize(toUri(outputPath))).toBeLessThan(input.byteCount);
  },
  ENCODE_TIMEOUT_MS,
);

describe('the ffmpeg stand-ins', () => {
  it('write the frame that is displayed at a time of a sequence with uneven delays', async () => {
    const frames = await Promise.all(
      [70, 500, 130].map(async (durationMs, index) => {
        const framePath = createPath('frame.png');
        const background = { r: index * 100, g: index * 100, b: index * 100 };
        await sharp({ create: { width: 64, height: 48, channels: 3, background } }).toFile(framePath);
        return { uri: toUri(framePath), durationMs };
      }),
    );
    const videoPath = createPath('sequence.mp4');
    const plan = { frames, width: 64, height: 48, videoBitrate: 500_000, outputUri: toUri(videoPath) };
    await createFfmpegVideoCodec().encodeFrames(plan, () => undefined, signal);

    const requests = [60, 80, 560, 580].map((timeMs) => ({
      timeMs,
      maxSize: plan,
      path: createPath('frame.png'),
    }));
    const reader = await createFfmpegFrameExtractor().openVideo(plan.outputUri, signal);
    await reader.writeFrames(
      requests.map((request) => ({ ...request, outputUri: toUri(request.path) })),
      signal,
    );
    const pixels = await Promise.all(requests.map((request) => sharp(request.path).raw().toBuffer()));

    expect(pixels.map(([red = NaN]) => Math.round(red / 100))).toEqual([0, 1, 1, 2]);
    expect((await probeVideo(videoPath)).durationMs).toBeCloseTo(700, -1);
  });

  it('write an upright thumbnail', async () => {
    const thumbnailPath = createPath('thumbnail.jpg');
    await createFfmpegFrameExtractor().writeThumbnail(
      toUri(PORTRAIT_VIDEO_PATH),
      500,
      142,
      toUri(thumbnailPath),
    );
    expect(await sharp(thumbnailPath).metadata()).toMatchObject({ format: 'jpeg', width: 80, height: 142 });
  });
});
