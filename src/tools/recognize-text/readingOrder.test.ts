import { joinInReadingOrder } from './readingOrder';

type Line = [text: string, x: number, y: number, width: number, height?: number];

it.each<[string, Line[], string]>([
  ['no lines', [], ''],
  [
    'lines from the top',
    [
      ['b', 0, 24, 200],
      ['a', 0, 0, 300],
    ],
    'a\nb',
  ],
  [
    'paragraphs with an empty line between them',
    [
      ['a', 0, 0, 300],
      ['b', 0, 60, 300],
    ],
    'a\n\nb',
  ],
  [
    'a row from the left, although its right part is higher',
    [
      ['b', 120, 0, 100],
      ['a', 0, 4, 100],
    ],
    'a b',
  ],
  [
    'columns one after the other, between a title and a footer',
    [
      ['title', 0, 0, 640],
      ['a1', 0, 50, 300],
      ['b1', 340, 50, 300],
      ['a2', 0, 74, 300],
      ['b2', 340, 74, 300],
      ['footer', 0, 130, 640],
    ],
    'title\n\na1\na2\n\nb1\nb2\n\nfooter',
  ],
  [
    'a whole column although both columns have a gap at one height',
    [
      ['title', 0, 0, 640],
      ['a1', 0, 30, 300],
      ['b1', 340, 30, 300],
      ['a2', 0, 120, 300],
      ['b2', 340, 120, 300],
    ],
    'title\na1\n\na2\n\nb1\n\nb2',
  ],
  [
    'a receipt row by row',
    [
      ['Coffee', 0, 0, 200],
      ['Cake', 0, 24, 200],
      ['3.50', 400, 0, 60],
      ['4.20', 400, 24, 60],
    ],
    'Coffee 3.50\nCake 4.20',
  ],
  [
    'a chat in the order of its messages',
    [
      ['a', 0, 0, 200],
      ['b', 300, 36, 200],
      ['c', 0, 72, 200],
      ['d', 300, 108, 200],
    ],
    'a\nb\nc\nd',
  ],
  [
    'the overlapping lines of a tilted page',
    [
      ['b', 0, 20, 600, 60],
      ['a', 4, 0, 600, 60],
    ],
    'a\nb',
  ],
  [
    'vertical text from the right',
    [
      ['二行目', 100, 0, 20, 200],
      ['一行目', 126, 0, 20, 300],
    ],
    '一行目\n二行目',
  ],
])('reads %s', (_name, lines, expectedText) => {
  const textLines = lines.map(([text, x, y, width, height = 20]) => ({
    text,
    box: { x, y, width, height },
    confidence: 1,
  }));
  expect(joinInReadingOrder(textLines)).toBe(expectedText);
});
