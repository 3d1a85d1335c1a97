import { createBox, joinParts } from '@test/support/containerFixtures';
import { createPhotoBytes } from '@test/support/imageFixtures';

import { detectFormat } from './detectFormat';

it.each(['jpeg', 'png', 'webp', 'gif', 'tiff', 'avif'] as const)(
  'detects %s from 256 bytes',
  async (format) => {
    const bytes = await createPhotoBytes({ width: 32, height: 24, format });
    expect(detectFormat(bytes.subarray(0, 256))).toBe(format);
  },
);

it.each([
  ['heic', 'mif1', 'heic'],
  ['mif1', 'mif1heic', 'heic'],
  ['mif1', 'mif1avif', 'avif'],
  ['msf1', 'iso8avis', 'avif'],
  ['mif1', 'mif1isom', null],
  ['qt  ', 'qt  ', 'mov'],
  ['3gp5', '', 'mp4'],
  ['M4V ', 'M4A mp42', 'mp4'],
  ['M4A ', 'mp42isom', null],
  ['crx ', 'isom', null],
])('detects the brand "%s" with the compatible brands "%s" as %s', (major, compatible, expected) => {
  expect(detectFormat(createBox('ftyp', `${major}\0\0\0\0${compatible}`))).toBe(expected);
});

it('detects a QuickTime file without an ftyp box', () => {
  expect(detectFormat(createBox('wide', ''))).toBe('mov');
});

it('detects a PDF', () => {
  expect(detectFormat(joinParts('%PDF-1.7'))).toBe('pdf');
});

it.each(['', 'BM', 'BMW service history, 2024', 'Get free shipping'])(
  'does not recognize the text "%s"',
  (text) => {
    expect(detectFormat(joinParts(text))).toBeNull();
  },
);
