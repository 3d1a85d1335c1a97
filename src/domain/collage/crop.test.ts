import fc from 'fast-check';

import { CENTERED_CROP, getPhotoRect, panCrop, zoomCrop } from './crop';

const PHOTO = { width: 400, height: 200 };
const FRAME = { x: 10, y: 20, width: 100, height: 100 };

it('keeps the cell covered after any sequence of pans and zooms', () => {
  const side = fc.integer({ min: 1, max: 8000 });
  const coordinate = fc.integer({ min: -5000, max: 5000 });
  const step = fc.record({
    x: coordinate,
    y: coordinate,
    factor: fc.double({ min: 0.1, max: 10, noNaN: true }),
  });
  fc.assert(
    fc.property(fc.record({ width: side, height: side }), fc.array(step), (photo, steps) => {
      const crop = steps.reduce(
        (current, { factor, ...point }) =>
          panCrop(photo, FRAME, zoomCrop(photo, FRAME, current, factor, point), point),
        CENTERED_CROP,
      );
      const { x, y, width, height } = getPhotoRect(photo, FRAME, crop);
      const margins = [
        FRAME.x - x,
        FRAME.y - y,
        x + width - FRAME.x - FRAME.width,
        y + height - FRAME.y - FRAME.height,
      ];
      return Math.min(...margins) > -1e-6;
    }),
    { seed: 1 },
  );
});

it('moves the photo exactly as far as the finger', () => {
  const crop = panCrop(PHOTO, FRAME, CENTERED_CROP, { x: 30, y: 0 });
  expect(getPhotoRect(PHOTO, FRAME, crop).x).toBeCloseTo(getPhotoRect(PHOTO, FRAME, CENTERED_CROP).x + 30);
});

it('keeps the point between the fingers in place while zooming', () => {
  const crop = zoomCrop(PHOTO, FRAME, CENTERED_CROP, 2, { x: 10, y: 20 });
  expect(getPhotoRect(PHOTO, FRAME, crop)).toMatchObject({
    x: expect.closeTo(-90),
    y: expect.closeTo(20),
    width: 400,
  });
});
