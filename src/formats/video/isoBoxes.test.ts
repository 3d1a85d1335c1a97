import { buildBox, concatenateBytes, encodeLatin1, encodeUint32s } from '@test/support/mp4Builder';
import fc from 'fast-check';

import { encodeBoxHeader, findBox, readBoxes, readBoxHeader } from './isoBoxes';

it('reads back any list of boxes', () => {
  const boxArbitrary = fc.record({ type: fc.stringMatching(/^[a-z©]{4}$/), payload: fc.uint8Array() });
  fc.assert(
    fc.property(fc.array(boxArbitrary), (boxes) => {
      const bytes = concatenateBytes(...boxes.map(({ type, payload }) => buildBox(type, payload)));
      expect(readBoxes(bytes).map(({ type, payload }) => ({ type, payload }))).toEqual(boxes);
    }),
    { seed: 1 },
  );
});

it('extends a box of size 0 to the end', () => {
  const bytes = concatenateBytes(encodeUint32s(0), encodeLatin1('mdatabc'));
  expect(readBoxes(bytes)[0]?.payload).toEqual(encodeLatin1('abc'));
});

it('ignores the four zero bytes that end a QuickTime list', () => {
  expect(readBoxes(concatenateBytes(buildBox('name'), encodeUint32s(0)))).toHaveLength(1);
});

it('round-trips the header of a box above 4 GiB', () => {
  expect(readBoxHeader(encodeBoxHeader('mdat', 5e9), 0)).toEqual({
    type: 'mdat',
    headerLength: 16,
    byteCount: 5e9,
  });
});

it.each([4, 100])('refuses the declared size %i in 8 bytes', (size) => {
  const bytes = concatenateBytes(encodeUint32s(size), encodeLatin1('free'));
  expect(() => readBoxes(bytes)).toThrow(expect.objectContaining({ code: 'file-damaged' }));
});

it('finds a nested box by its path', () => {
  const bytes = buildBox('moov', buildBox('free'), buildBox('udta', Uint8Array.of(7)));
  expect(findBox(bytes, 'moov', 'udta')?.payload).toEqual(Uint8Array.of(7));
});
