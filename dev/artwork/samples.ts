import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { TextLine } from '@/domain/device/recognition';

import { renderScene, renderWithGrain } from './render';
import { drawBeach } from './scenes/beach';
import { drawBounceFrame } from './scenes/bounce';
import { drawCafeCard } from './scenes/cafeCard';
import { drawCity } from './scenes/city';
import { drawDesert } from './scenes/desert';
import { drawForest } from './scenes/forest';
import { drawLake } from './scenes/lake';
import { drawPerson, drawPortrait } from './scenes/portrait';
import { drawRecipePage, RECIPE_LABELS } from './scenes/recipe';
import { drawSticker } from './scenes/sticker';
import { drawSunset } from './scenes/sunset';
import { drawBlankWall } from './scenes/wall';
import { drawWavesFrame, WAVES_DURATION_SECONDS } from './scenes/waves';
import type { Scene } from './svg';
import { LAKE_TAGS, SUNSET_TAGS, writeTags } from './tags';
import { drawLabel } from './text';

export const SAMPLE_DIRECTORY = 'dev/public/samples';

const THUMBNAIL_SIZE = 240;
const GIF_FRAME_COUNT = 24;
const VIDEO_FRAME_RATE = 30;

function getSamplePath(fileName: string): string {
  return path.join(SAMPLE_DIRECTORY, fileName);
}

async function writeThumbnail(baseName: string, scene: Scene, position = 'centre'): Promise<void> {
  await renderScene(scene, 720)
    .resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE, { position })
    .flatten({ background: '#262626' })
    .jpeg({ quality: 86, mozjpeg: true })
    .toFile(getSamplePath(`thumbnails/${baseName}.jpg`));
}

async function writeJpeg(baseName: string, scene: Scene, width: number, quality = 86): Promise<void> {
  await renderWithGrain(scene, width)
    .jpeg({ quality })
    .toFile(getSamplePath(`${baseName}.jpg`));
  await writeThumbnail(baseName, scene);
}

export async function writePhotos(): Promise<void> {
  await writeJpeg('lake-gps', drawLake(), 3264, 92);
  writeTags(getSamplePath('lake-gps.jpg'), LAKE_TAGS);
  await writeJpeg('city', drawCity(), 1440);
  await writeJpeg('desert', drawDesert(), 1920);
  await writeJpeg('forest', drawForest(), 1350);
  await writeJpeg('beach', drawBeach(), 2000);
  await writeJpeg('qr-poster', drawCafeCard(), 1200);
  await writeJpeg('blank-wall', drawBlankWall(), 1600, 70);
}

export async function writeHeic(temporaryDirectory: string): Promise<void> {
  const scene = drawSunset();
  const sourcePath = path.join(temporaryDirectory, 'sunset.png');
  await renderWithGrain(scene, 1512).toFile(sourcePath);
  execFileSync('heif-enc', ['--quality', '50', '--output', getSamplePath('sunset.heic'), sourcePath]);
  writeTags(getSamplePath('sunset.heic'), SUNSET_TAGS);
  await writeThumbnail('sunset', scene);
}

export async function writePortrait(): Promise<void> {
  await writeJpeg('portrait', drawPortrait(), 1200);
  await renderScene(drawPerson(), 1200)
    .resize(192, 256)
    .extractChannel('alpha')
    .toColourspace('b-w')
    .toFile(getSamplePath('portrait-mask.png'));
}

export async function writeSticker(): Promise<void> {
  await renderScene(drawSticker(), 800).toFile(getSamplePath('sticker.png'));
  await writeThumbnail('sticker', drawSticker());
}

export async function writeTextPage(): Promise<void> {
  const page = drawRecipePage();
  await renderScene(page, page.width).removeAlpha().toFile(getSamplePath('text-page.png'));
  await writeThumbnail('text-page', page, 'top');

  // Each box is measured by rendering its line alone and trimming the transparent border.
  const lines: TextLine[] = [];
  const toFraction = (pixels: number, total: number): number => Number((pixels / total).toFixed(4));
  for (const label of RECIPE_LABELS) {
    const { info } = await renderScene({ ...page, markup: drawLabel(label) }, page.width)
      .trim()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const box = {
      x: toFraction(-(info.trimOffsetLeft ?? 0), page.width),
      y: toFraction(-(info.trimOffsetTop ?? 0), page.height),
      width: toFraction(info.width, page.width),
      height: toFraction(info.height, page.height),
    };
    lines.push({ text: label.text, box, confidence: 1 });
  }
  await writeFile(getSamplePath('text-page.json'), `${JSON.stringify(lines, null, 2)}\n`);
}

/** Writes numbered PNG files and returns their ffmpeg input pattern. */
async function writeFrames(
  pathPrefix: string,
  frameCount: number,
  drawFrame: (index: number) => Scene,
): Promise<string> {
  await Promise.all(
    Array.from({ length: frameCount }, (_, index) => {
      const frame = drawFrame(index);
      return renderScene(frame, frame.width).png({ compressionLevel: 1 }).toFile(`${pathPrefix}${index}.png`);
    }),
  );
  return `${pathPrefix}%d.png`;
}

function runFfmpeg(optionGroups: string[][], fileName: string): void {
  execFileSync('ffmpeg', ['-y', '-loglevel', 'error', ...optionGroups.flat(), getSamplePath(fileName)]);
}

export async function writeGif(temporaryDirectory: string): Promise<void> {
  const pattern = await writeFrames(path.join(temporaryDirectory, 'bounce'), GIF_FRAME_COUNT, (index) =>
    drawBounceFrame(index / GIF_FRAME_COUNT),
  );
  runFfmpeg(
    [
      ['-framerate', '25', '-i', pattern],
      [
        '-filter_complex',
        'split[frames][copy];[copy]palettegen[palette];[frames][palette]paletteuse=dither=bayer:bayer_scale=4',
      ],
    ],
    'bounce.gif',
  );
  await writeThumbnail('bounce', drawBounceFrame(0.2));
}

export async function writeVideo(temporaryDirectory: string): Promise<void> {
  const pattern = await writeFrames(
    path.join(temporaryDirectory, 'waves'),
    WAVES_DURATION_SECONDS * VIDEO_FRAME_RATE,
    (index) => drawWavesFrame(index / VIDEO_FRAME_RATE),
  );
  const surfSound = `anoisesrc=color=pink:amplitude=0.4:seed=1:duration=${WAVES_DURATION_SECONDS},lowpass=f=900,tremolo=f=0.25:d=0.8`;
  runFfmpeg(
    [
      ['-framerate', String(VIDEO_FRAME_RATE), '-i', pattern],
      ['-f', 'lavfi', '-i', surfSound],
      ['-vf', 'scale=out_color_matrix=bt709,format=yuv420p'],
      ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
      ['-c:v', 'libx264', '-preset', 'veryfast', '-b:v', '1250k', '-g', String(VIDEO_FRAME_RATE)],
      ['-c:a', 'aac', '-b:a', '96k', '-ac', '2'],
      ['-metadata', 'location=+37.0230-008.9960/', '-metadata', 'creation_time=2025-08-09T19:24:00Z'],
      ['-movflags', '+faststart'],
    ],
    'waves.mp4',
  );
  await writeThumbnail('waves', drawWavesFrame(WAVES_DURATION_SECONDS / 2));
}
