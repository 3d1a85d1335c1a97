import { getPixel, readPixels } from '@test/support/imageFixtures';
import { findRedChannelBounds } from '@test/support/markFixtures';
import { readQrText } from '@test/support/qrFixtures';
import { createServiceHarness } from '@test/support/serviceHarness';

import { MAX_PAYLOAD_BYTE_COUNT } from '@/domain/qr/buildPayload';
import { contentColors } from '@/theme/tokens';

import { DEFAULT_QR_DESIGN, findColorProblem, type QrDesign } from './qrDesign';
import { createQrMatrix, createQrTask } from './qrScene';

async function exportCode(payload: string, design: Partial<QrDesign> = {}): Promise<Uint8Array> {
  const harness = await createServiceHarness();
  const task = createQrTask(createQrMatrix(payload), { ...DEFAULT_QR_DESIGN, sidePx: 300, ...design });
  return (await harness.runStep(task.steps[0].run)).bytes;
}

describe('the exported QR code', () => {
  it.each(['https://example.com/menu', 'Grüße 123456789 東京 안녕 你好 🎉', 'two\nlines'])(
    'decodes as %j',
    async (payload) => {
      expect(await readQrText(await exportCode(payload))).toBe(payload);
    },
  );

  it('holds the longest accepted payload, enlarged until it decodes', async () => {
    const payload = 'x'.repeat(MAX_PAYLOAD_BYTE_COUNT);

    expect(await readQrText(await exportCode(payload))).toBe(payload);
  });

  it('has the requested size, and only the two chosen colors', async () => {
    const pixels = await readPixels(
      await exportCode('a', { sidePx: 333, color: contentColors.navy, backgroundColor: contentColors.cream }),
    );

    expect([pixels.width, pixels.height]).toEqual([333, 333]);
    expect(getPixel(pixels, 0, 0)).toEqual([0xf5, 0xef, 0xe0, 255]);
    expect(new Set(new Uint32Array(pixels.data.buffer)).size).toBe(2);
  });

  it('leaves the quiet zone empty', async () => {
    const pixels = await readPixels(await exportCode('a', { sidePx: 330, quietZone: 6 }));

    expect(findRedChannelBounds(pixels, (red) => red === 0)).toEqual({
      x: 60,
      y: 60,
      width: 210,
      height: 210,
    });
  });

  it('decodes in every pair of swatches that is accepted', async () => {
    const swatches = Object.values(contentColors);
    const designs = swatches
      .flatMap((color) =>
        swatches.map((backgroundColor) => ({ ...DEFAULT_QR_DESIGN, color, backgroundColor, sidePx: 120 })),
      )
      .filter((design) => !findColorProblem(design));

    for (const design of designs)
      expect([design, await readQrText(await exportCode('a', design))]).toEqual([design, 'a']);
    expect(designs.length).toBeGreaterThan(10);
  });
});
