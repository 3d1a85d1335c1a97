import { searchByPlainBisection } from '@test/support/plainTargetSizeSearch';
import fc from 'fast-check';

import { AppError } from '../errors';
import type { Size } from '../geometry';
import { isSameSize, type Candidate } from './candidates';
import { searchTargetSize, type TargetSizeMode, type TargetSizeRequest } from './searchTargetSize';

type Curve = (candidate: Candidate) => number;

const MODES: TargetSizeMode[] = ['resolution', 'quality'];
const PHOTO_SIZE = { width: 4000, height: 3000 };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 150 };

const getArea = (size: Size) => size.width * size.height;

/** PHOTO_SIZE takes 12,000 bytes for each quality point. */
const linearCurve: Curve = ({ size, quality }) => Math.ceil((getArea(size) * quality) / 1000);

function createRequest(overrides: Partial<TargetSizeRequest> = {}, curve = linearCurve) {
  const calls: Candidate[] = [];
  const request: TargetSizeRequest = {
    sourceSize: PHOTO_SIZE,
    targetBytes: 200_000,
    mode: 'resolution',
    measure: async (candidate) => {
      calls.push(candidate);
      return curve(candidate);
    },
    ...overrides,
  };
  return { request, calls };
}

async function searchOrNull(request: TargetSizeRequest) {
  try {
    const { size, quality, byteCount } = await searchTargetSize(request);
    return { size, quality, byteCount };
  } catch (error) {
    if (error instanceof AppError && error.code === 'target-too-small') return null;
    throw error;
  }
}

describe('searchTargetSize', () => {
  it.each([
    ['resolution', 200_000, 4000, 16],
    ['resolution', 192_000, 4000, 16],
    ['resolution', 191_999, 4000, 15],
    ['resolution', 50_000_000, 4000, 95],
    ['resolution', 40_000, 3240, 5],
    ['quality', 720_000, 4000, 60],
    ['quality', 450_000, 3240, 57],
  ] as const)(
    'in %s mode fits %d bytes at width %d, quality %d',
    async (mode, targetBytes, width, quality) => {
      const result = await searchTargetSize(createRequest({ mode, targetBytes }).request);

      expect(result).toMatchObject({ size: { width }, quality, byteCount: linearCurve(result) });
    },
  );

  it('goes below quality 50 in quality mode when the smallest scale exceeds the target', async () => {
    const { request } = createRequest({ mode: 'quality', targetBytes: 3000 }, ({ quality }) => quality * 100);

    expect(await searchTargetSize(request)).toMatchObject({ size: { width: 90, height: 68 }, quality: 30 });
  });

  it.each(MODES)('in %s mode keeps the size of a source under 64 px', async (mode) => {
    const sourceSize = { width: 5000, height: 40 };
    const { request } = createRequest({ mode, sourceSize, targetBytes: 4000 });

    expect(await searchTargetSize(request)).toMatchObject({ size: sourceSize, quality: 20 });
  });

  it.each(MODES)('in %s mode throws target-too-small when nothing fits', async (mode) => {
    const { request } = createRequest({ mode, targetBytes: 2000 }, () => 2001);

    await expect(searchTargetSize(request)).rejects.toMatchObject({ code: 'target-too-small' });
  });

  it('refuses a target below 2 KB without encoding', async () => {
    const { request, calls } = createRequest({ targetBytes: 1000 });

    await expect(searchTargetSize(request)).rejects.toMatchObject({ code: 'target-too-small' });
    expect(calls).toEqual([]);
  });

  it('rejects with the error of measure', async () => {
    const error = new AppError('cancelled', 'The signal was aborted');
    const { request } = createRequest({ measure: () => Promise.reject(error) });

    await expect(searchTargetSize(request)).rejects.toBe(error);
  });

  it('encodes nothing when previousMeasurements already decide the answer', async () => {
    const { measurements } = await searchTargetSize(createRequest().request);
    const { request, calls } = createRequest({ previousMeasurements: measurements });

    expect(await searchTargetSize(request)).toMatchObject({ quality: 16 });
    expect(calls).toEqual([]);
  });
});

describe('searchTargetSize properties', () => {
  const side = fc.oneof(fc.integer({ min: 1, max: 200 }), fc.integer({ min: 200, max: 10_000 }));
  const settings = fc.record({
    sourceSize: fc.record({ width: side, height: side }),
    mode: fc.constantFrom(...MODES),
  });
  const percentage = (min: number, max: number) => fc.integer({ min, max }).map((value) => value / 100);

  const smoothCurve = fc.tuple(percentage(30, 120), percentage(10, 300)).map(
    ([areaSlope, qualitySlope]): Curve =>
      ({ size, quality }) =>
        2000 + Math.round(getArea(size) ** areaSlope * (quality / 50) ** qualitySlope),
  );
  const steppedCurve = fc.array(fc.integer({ min: 5, max: 95 }), { maxLength: 12 }).map(
    (stepQualities): Curve =>
      ({ size, quality }) =>
        2000 + getArea(size) * (1 + stepQualities.filter((step) => step <= quality).length),
  );
  const randomCurve = fc.array(fc.integer({ min: 2000, max: 1e7 }), { minLength: 97, maxLength: 97 }).map(
    (byteCounts): Curve =>
      ({ size, quality }) =>
        byteCounts[(size.width + quality) % byteCounts.length]!,
  );
  const anyCurve = fc.oneof(smoothCurve, steppedCurve, randomCurve);

  /** Derives the target from a point of the curve, so that answers cover every region of the candidates. */
  function createScenario(curves: fc.Arbitrary<Curve>) {
    const scale = fc.oneof(fc.constant(1), percentage(1, 100));
    return fc
      .tuple(settings, curves, scale, fc.integer({ min: 1, max: 100 }))
      .map(([{ sourceSize, mode }, curve, areaScale, quality]) => {
        const size = { ...sourceSize, width: Math.ceil(sourceSize.width * areaScale) };
        return () => createRequest({ sourceSize, mode, targetBytes: curve({ size, quality }) }, curve);
      });
  }

  function assertProperty(
    curves: fc.Arbitrary<Curve>,
    check: (scenario: ReturnType<typeof createRequest>) => Promise<void>,
  ) {
    return fc.assert(
      fc.asyncProperty(createScenario(curves), (create) => check(create())),
      PROPERTY_OPTIONS,
    );
  }

  it.each([
    ['smooth', smoothCurve],
    ['stepped', steppedCurve],
  ])('equals plain bisection on %s curves', (_, curves) =>
    assertProperty(curves, async ({ request }) => {
      expect(await searchOrNull(request)).toEqual(await searchByPlainBisection(request));
    }),
  );

  it('equals plain bisection when it reuses the measurements of the other mode', () =>
    assertProperty(smoothCurve, async ({ request }) => {
      const otherMode = request.mode === 'quality' ? 'resolution' : 'quality';
      const previous = await searchTargetSize({ ...request, mode: otherMode }).catch(() => null);

      expect(await searchOrNull({ ...request, previousMeasurements: previous?.measurements })).toEqual(
        await searchByPlainBisection(request),
      );
    }));

  it('never returns a result over the target', () =>
    assertProperty(anyCurve, async ({ request }) => {
      const result = await searchOrNull(request);

      if (result) expect(await request.measure(result)).toBeLessThanOrEqual(request.targetBytes);
    }));

  it('makes at most 8 full-size passes', () =>
    assertProperty(anyCurve, async ({ request, calls }) => {
      await searchOrNull(request);

      expect(calls.filter(({ size }) => isSameSize(size, request.sourceSize)).length).toBeLessThanOrEqual(8);
    }));

  it('never measures a candidate twice', () =>
    assertProperty(anyCurve, async ({ request, calls }) => {
      await searchOrNull(request);

      expect(new Set(calls.map((call) => JSON.stringify(call))).size).toBe(calls.length);
    }));
});
