import sharp, { type Sharp } from 'sharp';

import { createRandom, type Scene } from './svg';

const GRAIN_TILE_SIZE = 512;

/** Rasterizes `scene` at `width` pixels. */
export function renderScene(scene: Scene, width: number): Sharp {
  const height = Math.round((width * scene.height) / scene.width);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${scene.width} ${scene.height}">${scene.markup}</svg>`;
  return sharp(Buffer.from(svg), { unlimited: true });
}

/** Adds film grain, which hides gradient banding and makes the file compress like a photograph. */
export function renderWithGrain(scene: Scene, width: number): Sharp {
  const random = createRandom(1);
  const noise = Uint8Array.from({ length: GRAIN_TILE_SIZE ** 2 }, () => 128 + random(-6, 6) + random(-6, 6));
  const raw = { width: GRAIN_TILE_SIZE, height: GRAIN_TILE_SIZE, channels: 1 } as const;
  return renderScene(scene, width)
    .composite([{ input: Buffer.from(noise), raw, tile: true, blend: 'overlay' }])
    .removeAlpha();
}
