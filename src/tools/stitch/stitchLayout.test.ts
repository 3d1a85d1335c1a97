import fc from 'fast-check';

import { assertOutputSize } from '@/domain/limits';

import { getStitchLayout } from './stitchLayout';

const side = fc.integer({ min: 50, max: 10_000 });
const layoutArguments = fc.tuple(
  fc.array(fc.record({ width: side, height: side }), { minLength: 2, maxLength: 20 }),
  fc.constantFrom('vertical' as const, 'horizontal' as const),
  fc.integer({ min: 0, max: 10 }),
);

describe('getStitchLayout', () => {
  it('stays within the size limits', () => {
    fc.assert(
      fc.property(layoutArguments, (values) => {
        expect(() => assertOutputSize(getStitchLayout(...values).size, 'webp')).not.toThrow();
      }),
      { seed: 1 },
    );
  });

  it('fills the canvas with cells and gaps', () => {
    fc.assert(
      fc.property(layoutArguments, (values) => {
        const { size, cells, gaps } = getStitchLayout(...values);

        expect([...cells, ...gaps].reduce((area, rect) => area + rect.width * rect.height, 0)).toBe(
          size.width * size.height,
        );
      }),
      { seed: 1 },
    );
  });

  it('reduces 20 camera photos no further than needed', () => {
    const layout = getStitchLayout(Array(20).fill({ width: 4032, height: 3024 }), 'vertical', 0);

    expect(layout).toMatchObject({ size: { width: 1092, height: 16_380 }, isReduced: true });
  });
});
