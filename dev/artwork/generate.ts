/**
 * Draws the icons, illustrations and sample files. Run it from the project root:
 *
 *     npx tsx dev/artwork/generate.ts [target ...]
 *
 * With no target it writes everything. It needs heif-enc, exiftool, ffmpeg and qrencode on the PATH,
 * and the fonts named in text.ts.
 */
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { drawAdaptiveIcon, drawAppIcon, drawMonochromeIcon, drawSplashIcon } from './brand';
import { renderScene } from './render';
import {
  SAMPLE_DIRECTORY,
  writeGif,
  writeHeic,
  writePhotos,
  writePortrait,
  writeSticker,
  writeTextPage,
  writeVideo,
} from './samples';
import { drawLake } from './scenes/lake';
import { drawSunsetIllustration } from './scenes/sunset';

const ICON_SIZE = 1024;
const ILLUSTRATION_DIRECTORY = 'assets/illustrations';
const WEBP_OPTIONS = { quality: 88, smartSubsample: true };

async function writeIcons(): Promise<void> {
  await renderScene(drawAppIcon(), ICON_SIZE).removeAlpha().toFile('assets/icon.png');
  await renderScene(drawAdaptiveIcon(), ICON_SIZE).toFile('assets/adaptive-icon.png');
  await renderScene(drawMonochromeIcon(), ICON_SIZE).toFile('assets/monochrome-icon.png');
  await renderScene(drawSplashIcon(), ICON_SIZE).toFile('assets/splash-icon.png');
}

async function writeIllustrations(): Promise<void> {
  await renderScene(drawSunsetIllustration(), 960)
    .webp(WEBP_OPTIONS)
    .toFile(path.join(ILLUSTRATION_DIRECTORY, 'sunset.webp'));
  await renderScene(drawLake(), 1200)
    .resize(480, 480)
    .webp(WEBP_OPTIONS)
    .toFile(path.join(ILLUSTRATION_DIRECTORY, 'lake.webp'));
}

const WRITERS: Record<string, (temporaryDirectory: string) => Promise<void>> = {
  icons: writeIcons,
  illustrations: writeIllustrations,
  photos: writePhotos,
  heic: writeHeic,
  portrait: writePortrait,
  sticker: writeSticker,
  text: writeTextPage,
  gif: writeGif,
  video: writeVideo,
};

async function generateArtwork(targets: string[]): Promise<void> {
  await mkdir(ILLUSTRATION_DIRECTORY, { recursive: true });
  await mkdir(path.join(SAMPLE_DIRECTORY, 'thumbnails'), { recursive: true });
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'pixtuck-artwork-'));
  try {
    for (const target of targets) {
      const writeTarget = WRITERS[target];
      if (!writeTarget)
        throw new Error(`Unknown target "${target}": expected one of ${Object.keys(WRITERS).join(', ')}`);
      await writeTarget(temporaryDirectory);
    }
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}

const requestedTargets = process.argv.slice(2);
void generateArtwork(requestedTargets.length > 0 ? requestedTargets : Object.keys(WRITERS));
