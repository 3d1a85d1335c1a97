/**
 * Writes the pictures of Home's effect cards with the app's own scenes.
 * Run `npx tsx --tsconfig bench/tsconfig.json scripts/renderEffectCards.ts` after changing an effect.
 */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ClipOp, type SkImage } from '@shopify/react-native-skia';
import { createTestDevice } from '@test/device/createTestDevice';
import { deleteTestDirectories } from '@test/device/testDirectories';
import { readPixels } from '@test/support/imageFixtures';
import sharp from 'sharp';

import type { Size } from '@/domain/geometry';
import { createSkiaImage } from '@/services/decodeImage';
import { readScenePixelsSync } from '@/services/drawing/rasterizeScene';
import { createPaint, type Scene } from '@/services/drawing/scene';
import { loadTypeface } from '@/services/drawing/text';
import { colors, contentColors } from '@/theme/tokens';
import { createAdjustScene, NEUTRAL_ADJUSTMENTS } from '@/tools/adjust/adjustScene';
import { createAsciiArt } from '@/tools/ascii-art/asciiScene';
import { createBorderScene } from '@/tools/border/borderScene';
import { createFilterScene } from '@/tools/filters/filterScene';
import { createInvertScene } from '@/tools/invert/invertScene';
import { createPixelArtPreviewScene } from '@/tools/pixel-art/pixelArtScene';
import { createRoundCornersScene } from '@/tools/round-corners/roundCornersScene';
import { createSketchScene } from '@/tools/sketch/sketchScene';
import { createStrokeMap } from '@/tools/sketch/strokeMap';

import { loadSkia } from '../bench/nodeSkia';

const ASSET_DIRECTORY = path.join(__dirname, '../assets');
const CARD_SIZE = { width: 512, height: 384 };
const CARD_QUALITY = 80;

/** Leaves room around a result whose outline is the effect. */
const INSET_SIZE = { width: 432, height: 312 };

async function loadIllustration(size: Size): Promise<SkImage> {
  const illustration = sharp(readFileSync(path.join(ASSET_DIRECTORY, 'illustrations/sunset.webp')));
  return createSkiaImage(await readPixels(await illustration.resize(size).png().toBuffer()));
}

async function writeCard(toolId: string, scene: Scene, contentSize = CARD_SIZE): Promise<void> {
  const { data, width, height } = readScenePixelsSync(scene);
  const content = await sharp(data, { raw: { width, height, channels: 4 } })
    .resize({ ...contentSize, fit: 'inside' })
    .png()
    .toBuffer();
  await sharp({ create: { ...CARD_SIZE, channels: 3, background: colors.highlight } })
    .composite([{ input: content }])
    .removeAlpha()
    .webp({ quality: CARD_QUALITY, smartSubsample: true })
    .toFile(path.join(ASSET_DIRECTORY, `effects/${toolId}.webp`));
}

/** Shows the left part of `before` beside the rest of `after`, for a change that needs a comparison. */
function createComparisonScene(before: Scene, after: Scene): Scene {
  const { width, height } = after.size;
  const dividerX = width * 0.42;
  return {
    size: after.size,
    draw(canvas, disposeLater) {
      after.draw(canvas, disposeLater);
      canvas.drawRect({ x: dividerX, y: 0, width: 5, height }, createPaint(contentColors.white));
      canvas.clipRect({ x: 0, y: 0, width: dividerX, height }, ClipOp.Intersect, false);
      before.draw(canvas, disposeLater);
    },
  };
}

async function renderEffectCards(): Promise<void> {
  await loadSkia();
  const device = await createTestDevice();
  const size = CARD_SIZE;
  const image = await loadIllustration(size);
  const strokeMap = await createStrokeMap(device, image);
  const typeface = await loadTypeface(device.fontReader, 'mono');
  const ascii = createAsciiArt(image, size, typeface, {
    columnCount: 40,
    characterSet: 'classic',
    inkStyle: 'color',
  });
  const dull = createAdjustScene(image, size, {
    ...NEUTRAL_ADJUSTMENTS,
    brightness: -20,
    contrast: -50,
    saturation: -65,
  });
  const vivid = createAdjustScene(image, size, {
    ...NEUTRAL_ADJUSTMENTS,
    brightness: 25,
    contrast: 25,
    warmth: 50,
  });

  await writeCard(
    'pixel-art',
    createPixelArtPreviewScene(image, image, size, { blockSize: 16, palette: [] }),
  );
  await writeCard('sketch', createSketchScene(image, size, { strokeMap, pencil: 'graphite', strength: 65 }));
  await writeCard('ascii-art', ascii.scene);
  await writeCard(
    'round-corners',
    createRoundCornersScene(image, size, { radiusPercent: 30, isSquare: false }),
    INSET_SIZE,
  );
  await writeCard('invert', createInvertScene(image, size));
  await writeCard('adjust', createComparisonScene(dull, vivid));
  await writeCard('filters', createFilterScene(image, size, { name: 'lagoon', intensityPercent: 100 }));
  await writeCard(
    'border',
    createBorderScene(image, size, {
      style: 'instant',
      color: contentColors.white,
      widthPercent: 6,
      radiusPercent: 0,
    }),
    INSET_SIZE,
  );
}

renderEffectCards().finally(deleteTestDirectories);
