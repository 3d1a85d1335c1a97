import { createPhotoBytes, type Rgba } from '@test/support/imageFixtures';
import { createQrBytes } from '@test/support/qrFixtures';
import { createServiceHarness } from '@test/support/serviceHarness';
import sharp from 'sharp';

import { findQrCode, type FoundQrCode } from './findQrCode';

const PAYLOAD = 'https://example.com/東京';
const BLACK: Rgba = [0, 0, 0, 255];
const WHITE: Rgba = [255, 255, 255, 255];
const TRANSPARENT: Rgba = [0, 0, 0, 0];

async function findCodeIn(
  bytes: Uint8Array,
  { signal } = new AbortController(),
): Promise<FoundQrCode | null> {
  const { device, importImage } = await createServiceHarness();
  return findQrCode({ device, signal }, await importImage(bytes));
}

describe('findQrCode', () => {
  it.each([
    ['dark on light', {}],
    ['light on dark', { color: WHITE, backgroundColor: BLACK }],
    ['black on transparency', { backgroundColor: TRANSPARENT }],
    ['white on transparency', { color: WHITE, backgroundColor: TRANSPARENT }],
    ['faint', { color: [150, 150, 150, 255] as Rgba, backgroundColor: [185, 185, 185, 255] as Rgba }],
    ['red on black', { color: [255, 0, 0, 255] as Rgba, backgroundColor: BLACK }],
    ['one pixel a module', { modulePx: 1 }],
  ])('reads a code that is %s', async (_description, options) => {
    expect((await findCodeIn(await createQrBytes(PAYLOAD, options)))?.payload).toBe(PAYLOAD);
  });

  it.each([20, 45, 90, 180])('reads a code rotated by %d degrees', async (angle) => {
    const bytes = await sharp(await createQrBytes(PAYLOAD))
      .rotate(angle, { background: 'gray' })
      .jpeg()
      .toBuffer();

    expect((await findCodeIn(bytes))?.payload).toBe(PAYLOAD);
  });

  it('locates a small code inside a 12-megapixel photo', async () => {
    const bytes = await sharp(await createPhotoBytes({ width: 400, height: 300, format: 'jpeg' }))
      .resize(4000, 3000)
      .composite([{ input: await createQrBytes(PAYLOAD, { modulePx: 5 }), left: 2900, top: 2100 }])
      .jpeg()
      .toBuffer();

    const code = await findCodeIn(bytes);

    expect(code?.payload).toBe(PAYLOAD);
    expect(code?.corners[0]).toEqual({ x: expect.closeTo(2920, -1), y: expect.closeTo(2120, -1) });
  });

  it('reads a small light code on a dark screenshot', async () => {
    const bytes = await sharp(await createQrBytes(PAYLOAD, { color: WHITE, backgroundColor: BLACK }))
      .extend({ top: 1200, bottom: 900, left: 400, right: 500, background: 'black' })
      .toBuffer();

    expect((await findCodeIn(bytes))?.payload).toBe(PAYLOAD);
  });

  it('reads a dense code', async () => {
    const payload = 'A long text. '.repeat(60);

    expect((await findCodeIn(await createQrBytes(payload)))?.payload).toBe(payload);
  });

  it.each([
    ['dark', {}],
    ['light', { color: WHITE, backgroundColor: BLACK }],
  ])('reads a %s code without a quiet zone', async (_description, options) => {
    const bytes = await sharp(await createQrBytes(PAYLOAD, options))
      .trim()
      .toBuffer();

    expect((await findCodeIn(bytes))?.payload).toBe(PAYLOAD);
  });

  it('reads one code of a sheet of codes', async () => {
    const bytes = await sharp(await createQrBytes(PAYLOAD))
      .extend({ right: 444, bottom: 222, extendWith: 'repeat' })
      .toBuffer();

    expect((await findCodeIn(bytes))?.payload).toBe(PAYLOAD);
  });

  it('reads bytes that are not UTF-8 as ISO 8859-1', async () => {
    expect((await findCodeIn(await createQrBytes([0x43, 0x61, 0x66, 0xe9])))?.payload).toBe('Café');
  });

  it.each([
    [1, 1],
    [3000, 1],
    [160, 120],
  ])('returns null for a %d × %d photo without a code', async (width, height) => {
    expect(await findCodeIn(await createPhotoBytes({ width, height, format: 'png' }))).toBeNull();
  });

  it('rejects when the signal is aborted', async () => {
    const controller = new AbortController();
    const search = findCodeIn(await createQrBytes(PAYLOAD), controller);
    controller.abort();

    await expect(search).rejects.toMatchObject({ code: 'cancelled' });
  });
});
