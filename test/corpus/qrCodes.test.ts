import { execFileSync } from 'node:child_process';

import { toPath } from '@test/device/nodeFileStore';
import { createServiceHarness } from '@test/support/serviceHarness';
import sharp from 'sharp';

import { buildPayload } from '@/domain/qr/buildPayload';
import { EMPTY_QR_FORM, type QrForm } from '@/domain/qr/content';
import { findQrCode } from '@/tools/decode-qr/findQrCode';
import { DEFAULT_QR_DESIGN } from '@/tools/qr-code/qrDesign';
import { createQrMatrix, createQrTask } from '@/tools/qr-code/qrScene';

import { corpusImages } from './manifest';

const PAYLOAD = 'https://example.com/menu';
/** With its quiet zone, the code is this share of the photo's long side. */
const CODE_FRACTION = 0.05;

const photos = corpusImages.filter((file) => file.path.startsWith('photos/'));

describe('zbarimg', () => {
  it.each<Partial<QrForm>>([
    { kind: 'url', url: '例え.テスト/東京 駅' },
    { kind: 'text', text: 'Grüße 東京 안녕 你好 🎉' },
    { kind: 'wifi', ssid: 'カフェ', password: String.raw`a;b\c,d:"e` },
    { kind: 'contact', organization: '서울 상점', phone: '+1 555 0100', email: 'hello@example.com' },
  ])('reads the exported $kind code', async (form) => {
    const { payload } = buildPayload({ ...EMPTY_QR_FORM, ...form }) as { payload: string };
    const harness = await createServiceHarness();
    const { uri } = await harness.runStep(
      createQrTask(createQrMatrix(payload), DEFAULT_QR_DESIGN).steps[0].run,
    );

    const zbarArguments = ['--quiet', '--nodbus', '--raw', '--oneshot', '-Sbinary', toPath(uri)];

    expect(execFileSync('zbarimg', zbarArguments, { encoding: 'utf8' })).toBe(payload);
  });
});

describe.each(photos)('findQrCode in $path', ({ absolutePath, displayWidth, displayHeight }) => {
  it.each([0, 40])('reads a small qrencode code that is rotated by %d degrees', async (angle) => {
    const codeBytes = await sharp(execFileSync('qrencode', ['--size=20', '--level=M', '--output=-', PAYLOAD]))
      .resize(Math.round(Math.max(displayWidth, displayHeight) * CODE_FRACTION))
      .ensureAlpha()
      .rotate(angle, { background: 'transparent' })
      .png()
      .toBuffer();
    const photoBytes = await sharp(absolutePath)
      .autoOrient()
      .composite([
        { input: codeBytes, left: Math.round(displayWidth * 0.6), top: Math.round(displayHeight * 0.7) },
      ])
      .jpeg()
      .toBuffer();
    const { device, importImage } = await createServiceHarness();
    const context = { device, signal: new AbortController().signal };

    expect((await findQrCode(context, await importImage(photoBytes)))?.payload).toBe(PAYLOAD);
  });
});
