import fc from 'fast-check';
import sharp from 'sharp';

import type { Size } from '@/domain/geometry';
import type { GifSourceKind } from '@/domain/gif/sizeEstimate';
import type { PixelBuffer } from '@/domain/media';

import type { Color } from './palette';
import { writeGif, type GifRequest } from './writeGif';

const SOURCE_KINDS: GifSourceKind[] = ['clip', 'photos'];
const SIZE = { width: 61, height: 47 };

function createFrame(getColor: (x: number, y: number) => Color, size: Size = SIZE): PixelBuffer {
  const data = new Uint8Array(size.width * size.height * 4).fill(255);
  for (let pixel = 0; pixel < size.width * size.height; pixel++) {
    data.set(getColor(pixel % size.width, Math.floor(pixel / size.width)), pixel * 4);
  }
  return { ...size, data };
}

const createGrayFrame = (level: number) => createFrame(() => [level, level, level]);
const createGrayFrames = (count: number) =>
  Array.from({ length: count }, (_, index) => createGrayFrame(index));

/** 64 levels that look random and differ for each `seed`. */
function createTextureFrame(seed: number, brightness = 0): PixelBuffer {
  return createFrame((x, y) => {
    const level = (Math.floor(Math.abs(Math.sin(x * 13 + y * 79 + seed)) * 1e6) % 64) * 4 + brightness;
    return [level, level, level];
  });
}

function createRequest(frames: PixelBuffer[], overrides: Partial<GifRequest> = {}) {
  const chunks: Uint8Array[] = [];
  const request: GifRequest = {
    sourceKind: 'clip',
    size: frames[0]!,
    delaysMs: frames.map(() => 100),
    isLooping: true,
    readFrame: async (frameIndex) => frames[frameIndex]!,
    writeBytes: (bytes) => void chunks.push(bytes),
    ...overrides,
  };
  return { request, chunks };
}

async function encodeGif(frames: PixelBuffer[], overrides: Partial<GifRequest> = {}): Promise<Buffer> {
  const { request, chunks } = createRequest(frames, overrides);
  await writeGif(request, new AbortController().signal);
  return Buffer.concat(chunks);
}

/** Returns the largest difference in any channel, alpha included, between the decoded GIF and `frames`. */
async function measureMaxError(gif: Buffer, frames: PixelBuffer[]): Promise<number> {
  const decoded = await sharp(gif, { animated: true }).ensureAlpha().raw().toBuffer();
  const expected = Buffer.concat(frames.map((frame) => frame.data));
  expect(decoded.length).toBe(expected.length);
  return decoded.reduce((max, value, offset) => Math.max(max, Math.abs(value - expected[offset]!)), 0);
}

afterEach(() => jest.restoreAllMocks());

describe.each(SOURCE_KINDS)('writeGif for %s', (sourceKind) => {
  it('writes the size and the delay of each frame', async () => {
    const delaysMs = [30, 40, 5000];

    const gif = await encodeGif(createGrayFrames(3), { sourceKind, delaysMs });

    expect(await sharp(gif).metadata()).toMatchObject({ ...SIZE, pages: 3, delay: delaysMs });
  });

  it.each([
    [true, 0],
    [false, 1],
  ])('with isLooping %s has play count %d', async (isLooping, loop) => {
    const gif = await encodeGif(createGrayFrames(2), { sourceKind, isLooping });

    expect(await sharp(gif).metadata()).toMatchObject({ loop });
  });

  it('reproduces frames of a few distinct colors exactly, at any size', async () => {
    const channel = fc.constantFrom(0, 85, 170, 255);
    const colorLists = fc.array(fc.tuple(channel, channel, channel), { minLength: 1, maxLength: 9 });
    const side = fc.integer({ min: 1, max: 15 });
    await fc.assert(
      fc.asyncProperty(
        fc.record({ width: side, height: side }),
        fc.array(colorLists, { minLength: 1, maxLength: 4 }),
        async (size, frameColors) => {
          const frames = frameColors.map((colors) =>
            createFrame((x, y) => colors[(x + y * 2) % colors.length]!, size),
          );

          expect(await measureMaxError(await encodeGif(frames, { sourceKind }), frames)).toBe(0);
        },
      ),
      { seed: 1, numRuns: 20 },
    );
  });

  it('approximates a gradient of more than 256 colors', async () => {
    const frames = [createFrame((x, y) => [x * 4, y * 5, 128])];

    expect(await measureMaxError(await encodeGif(frames, { sourceKind }), frames)).toBeLessThanOrEqual(16);
  });

  it('reads a frame that is a view into a larger buffer', async () => {
    const frame = createTextureFrame(1);
    const data = Uint8Array.of(9, ...frame.data, 9).subarray(1, -1);

    expect(await encodeGif([{ ...frame, data }], { sourceKind })).toEqual(
      await encodeGif([frame], { sourceKind }),
    );
  });

  it('writes each frame before it reads the next', async () => {
    const events: string[] = [];

    await encodeGif(createGrayFrames(2), {
      sourceKind,
      readFrame: async (frameIndex) => {
        events.push(`read ${frameIndex}`);
        return createGrayFrame(0);
      },
      writeBytes: () => void events.push('write'),
    });

    expect(events.slice(-4)).toEqual(['read 0', 'write', 'read 1', 'write']);
  });

  it('reports rising progress that ends at 1', async () => {
    const fractions: number[] = [];

    await encodeGif(createGrayFrames(3), { sourceKind, onProgress: (fraction) => fractions.push(fraction) });

    expect(fractions).toEqual([...new Set(fractions)].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });

  it('writes no further frame after an abort', async () => {
    const controller = new AbortController();
    const writeBytes = jest.fn(() => controller.abort());
    const { request } = createRequest(createGrayFrames(3), { sourceKind, writeBytes });

    await expect(writeGif(request, controller.signal)).rejects.toMatchObject({ code: 'cancelled' });
    expect(writeBytes).toHaveBeenCalledTimes(1);
  });

  it('lets a timer abort it in the middle of a slow frame', async () => {
    let nowMs = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 20));
    const controller = new AbortController();
    const { request, chunks } = createRequest([createTextureFrame(1)], { sourceKind });
    setTimeout(() => controller.abort(), 0);

    await expect(writeGif(request, controller.signal)).rejects.toMatchObject({ code: 'cancelled' });
    expect(chunks).toEqual([]);
  });

  it('rejects a frame of another size', async () => {
    const frames = [createGrayFrame(0), createFrame(() => [0, 0, 0], { width: 60, height: 47 })];

    await expect(encodeGif(frames, { sourceKind })).rejects.toThrow('Frame 1 is 60 × 47, not 61 × 47');
  });
});

describe('writeGif palettes and transparency', () => {
  it('stores almost nothing for a clip frame that differs only by noise', async () => {
    const { request, chunks } = createRequest([createTextureFrame(1), createTextureFrame(1, 2)]);

    await writeGif(request, new AbortController().signal);

    expect(chunks[1]!.length).toBeLessThan(chunks[0]!.length / 10);
  });

  it('follows a fade whose steps are each below the unchanged threshold', async () => {
    const frames = createGrayFrames(40);

    expect(await measureMaxError(await encodeGif(frames), frames)).toBeLessThanOrEqual(4);
  });

  it('keeps a color that appears only at the end of a clip', async () => {
    const frames = [...Array<PixelBuffer>(40).fill(createGrayFrame(0)), createFrame(() => [255, 0, 0])];

    expect(await measureMaxError(await encodeGif(frames), frames)).toBe(0);
  });

  it('gives each photo its own palette', async () => {
    const frames = [0, 120, 240].map((blue) => createFrame((x, y) => [(x % 15) * 16, (y % 15) * 16, blue]));

    expect(await measureMaxError(await encodeGif(frames, { sourceKind: 'photos' }), frames)).toBe(0);
  });
});
