import type { NamedBytes } from '@test/device/fakeExchange';
import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import sharp from 'sharp';

import type { Point } from '@/domain/geometry';
import type { PixelBuffer } from '@/domain/media';

import { getPixel } from './imageFixtures';
import { pressControl, typeText } from './renderApp';

/** Longer than the animation frames in which shared values and gesture callbacks update. */
const FRAME_DELAY_MS = 60;

const NAMED_COLORS = {
  red: [255, 0, 0],
  lime: [0, 255, 0],
  blue: [0, 0, 255],
  yellow: [255, 255, 0],
  white: [255, 255, 255],
  black: [0, 0, 0],
};

export type ColorName = keyof typeof NAMED_COLORS;

/** A PNG of vertical stripes of equal width. */
export async function createStripedPhoto(
  colors: ColorName[],
  width = 120,
  height = 120,
): Promise<NamedBytes> {
  const row = Buffer.from(colors.flatMap((color) => NAMED_COLORS[color]));
  const image = sharp(row, { raw: { width: colors.length, height: 1, channels: 3 } });
  const bytes = await image.resize(width, height, { fit: 'fill', kernel: 'nearest' }).png().toBuffer();
  return { name: `${colors.join('-')}.png`, bytes: new Uint8Array(bytes) };
}

/** Returns the nearest named color at a position given as fractions of the image. */
export function getColorName(pixels: PixelBuffer, x: number, y: number): ColorName {
  const pixel = getPixel(pixels, x * pixels.width, y * pixels.height);
  const getDistance = (name: ColorName): number =>
    Math.hypot(...NAMED_COLORS[name].map((channel, index) => channel - pixel[index]));
  return (Object.keys(NAMED_COLORS) as ColorName[]).sort(
    (first, second) => getDistance(first) - getDistance(second),
  )[0];
}

/** True when any of 100 samples along the row at the fraction `y` is nearest to `color`. */
export function hasColorInRow(pixels: PixelBuffer, y: number, color: ColorName): boolean {
  return Array.from({ length: 100 }, (_, index) => getColorName(pixels, index / 100, y)).includes(color);
}

function waitForFrames(): Promise<void> {
  return act(() => new Promise<void>((resolve) => setTimeout(resolve, FRAME_DELAY_MS)));
}

/** Begins a gesture with the first event, updates it with the others, and ends it. */
export async function performGesture(testId: string, events: object[]): Promise<void> {
  await waitForFrames();
  fireGestureHandler(getByGestureTestId(testId), [
    { ...events[0], state: State.BEGAN },
    ...events.map((event) => ({ ...event, state: State.ACTIVE })),
    { ...events.at(-1), state: State.END },
  ]);
  await waitForFrames();
}

/** `points` are in the preview's coordinates. */
export function dragThrough(testId: string, points: Point[]): Promise<void> {
  const [start] = points;
  return performGesture(
    testId,
    points.map(({ x, y }) => ({ x, y, translationX: x - start.x, translationY: y - start.y })),
  );
}

/** Adds a text layer from the open text panel, which leaves it selected. */
export async function addTextLayer(text: string): Promise<void> {
  await pressControl('add-text');
  await typeText('text-input', text);
  await pressControl('finish-text');
  await screen.findByTestId('text-size');
}
