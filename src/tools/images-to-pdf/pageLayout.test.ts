import { getPageLayout, getRegionalPaper } from './pageLayout';

it.each([
  ['a4', 3000, 4000, 595, 842],
  ['a4', 4000, 3000, 842, 595],
  ['letter', 1000, 1000, 612, 792],
  ['fit', 1000, 2000, 595, 1191],
  ['fit', 16_000, 1, 14_400, 3],
] as const)(
  '%s paper for %d × %d px is %d × %d points',
  (paper, width, height, expectedWidth, expectedHeight) => {
    const { size } = getPageLayout({ width, height }, { paper, margin: 'none' });
    expect([Math.round(size.width), Math.round(size.height)]).toEqual([expectedWidth, expectedHeight]);
  },
);

it('leaves an equal margin on every side of a fitted page', () => {
  const { imageRect } = getPageLayout({ width: 400, height: 300 }, { paper: 'fit', margin: 'wide' });
  expect(imageRect).toMatchObject({ x: expect.closeTo(56.7), y: expect.closeTo(56.7) });
});

it.each([
  ['en-US', 'letter'],
  ['fr-CA', 'letter'],
  ['en-GB', 'a4'],
  ['zh-Hans-CN', 'a4'],
  [undefined, 'a4'],
])('the paper of %s is %s', (languageTag, expectedPaper) => {
  expect(getRegionalPaper(languageTag)).toBe(expectedPaper);
});
