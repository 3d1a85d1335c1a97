import { createPhotoBytes } from '@test/support/imageFixtures';
import { createServiceHarness } from '@test/support/serviceHarness';

import type { TextLine, TextScript } from '@/domain/device/recognition';

import { recognizeText, type RecognizedText } from './recognizeText';

type Readings = Partial<Record<TextScript, TextLine[]>>;

function createLine(text: string, confidence: number, y = 0.1, width = 0.8): TextLine {
  return { text, confidence, box: { x: 0.1, y, width, height: 0.1 } };
}

async function recognizeOnAndroid(readings: Readings): Promise<RecognizedText> {
  const { device, importImage } = await createServiceHarness();
  device.textRecognizer.scripts = ['latin', 'chinese', 'japanese', 'korean'];
  device.textRecognizer.recognizeText = async (_uri, script) => readings[script] ?? [];
  const input = await importImage(await createPhotoBytes({ width: 100, height: 100, format: 'png' }));
  return recognizeText(device, input, new AbortController().signal);
}

it.each<[string, Readings, string]>([
  [
    'accents from the Latin recognizer',
    { latin: [createLine('Größe', 0.85)], chinese: [createLine('GroBe', 0.9)] },
    'Größe',
  ],
  [
    'kana from the Japanese one',
    { chinese: [createLine('東京行', 0.85)], japanese: [createLine('東京へ行く', 0.8)] },
    '東京へ行く',
  ],
  [
    'Hangul from the Korean one',
    { latin: [createLine('ot2', 0.4)], korean: [createLine('안녕', 0.8)] },
    '안녕',
  ],
  [
    'Chinese from the Chinese one',
    { chinese: [createLine('欢迎', 0.9)], japanese: [createLine('歓迎', 0.6)] },
    '欢迎',
  ],
  [
    'a whole line over a confident fragment',
    { latin: [createLine('USB', 0.99, 0.1, 0.2)], japanese: [createLine('USBをつなぐ', 0.7)] },
    'USBをつなぐ',
  ],
  [
    'a line of Han characters in the language of its page',
    {
      chinese: [createLine('图書館', 0.82)],
      japanese: [createLine('図書館', 0.8), createLine('おしらせ', 0.8, 0.22)],
    },
    '図書館\nおしらせ',
  ],
  [
    'each line of a bilingual sign from its own recognizer',
    {
      latin: [createLine('Café', 0.9, 0.22)],
      korean: [createLine('카페', 0.9), createLine('Cafe', 0.9, 0.22)],
    },
    '카페\nCafé',
  ],
  ['nothing from an unsure guess', { chinese: [createLine('口', 0.1)] }, ''],
  ['nothing from a blank line', { latin: [createLine(' ', 0.9)] }, ''],
])('takes %s', async (_name, readings, expectedText) => {
  expect((await recognizeOnAndroid(readings)).text).toBe(expectedText);
});

it('clamps a box that extends past the image', async () => {
  const line = { text: 'a', confidence: 1, box: { x: -0.25, y: 0.75, width: 1.5, height: 0.5 } };
  expect((await recognizeOnAndroid({ latin: [line] })).boxes).toEqual([
    { x: 0, y: 75, width: 100, height: 25 },
  ]);
});
