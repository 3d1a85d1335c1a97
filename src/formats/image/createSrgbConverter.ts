/** Color conversion for matrix-and-curve ICC profiles: Adobe RGB, Display P3, ProPhoto RGB and their kind. */
import { AppError } from '@/domain/errors';

import { hasAscii, readRange, readUint } from './bytes';

const COLOR_SPACE_OFFSET = 16;
const TAG_TABLE_OFFSET = 132;
const TAG_ENTRY_LENGTH = 12;
const ENCODING_STEP_COUNT = 4095;
/** From the profile connection space (XYZ, D50) to linear sRGB, by rows. */
const XYZ_TO_SRGB = [
  [3.1339, -1.6169, -0.4906],
  [-0.9785, 1.9161, 0.0335],
  [0.072, -0.229, 1.4054],
];
/** The parameters that each parametric curve type stores. */
const PARAMETER_COUNTS = [1, 3, 4, 5, 7];

type Curve = (encoded: number) => number;

function readFixedPoint(bytes: Uint8Array, offset: number): number {
  return (readUint(bytes, offset, 4) | 0) / 0x10000;
}

function readTag(profile: Uint8Array, signature: string): Uint8Array {
  const tableEnd = TAG_TABLE_OFFSET + readUint(profile, TAG_TABLE_OFFSET - 4, 4) * TAG_ENTRY_LENGTH;
  for (
    let offset = TAG_TABLE_OFFSET;
    offset < Math.min(tableEnd, profile.length);
    offset += TAG_ENTRY_LENGTH
  ) {
    if (hasAscii(profile, signature, offset)) {
      return readRange(profile, readUint(profile, offset + 4, 4), readUint(profile, offset + 8, 4));
    }
  }
  throw new AppError('unsupported-format', `The ICC profile has no ${signature} tag`);
}

function readParametricCurve(tag: Uint8Array): Curve {
  const type = readUint(tag, 8, 2);
  const [gamma = 1, a = 1, b = 0, c = 0, d = 0, e = 0, f = 0] = Array.from(
    { length: PARAMETER_COUNTS[type] ?? 0 },
    (_, index) => readFixedPoint(tag, 12 + index * 4),
  );
  if (type < 3) return (x) => Math.max(0, a * x + b) ** gamma + c;
  return (x) => (x >= d ? (a * x + b) ** gamma + e : c * x + f);
}

function readCurve(tag: Uint8Array): Curve {
  if (hasAscii(tag, 'para')) return readParametricCurve(tag);
  const pointCount = readUint(tag, 8, 4);
  if (pointCount === 0) return (x) => x;
  if (pointCount === 1) return (x) => x ** (readUint(tag, 12, 2) / 0x100);
  const readPoint = (index: number): number => readUint(tag, 12 + index * 2, 2) / 0xffff;
  return (x) => {
    const position = x * (pointCount - 1);
    const fraction = position % 1;
    return readPoint(Math.floor(position)) * (1 - fraction) + readPoint(Math.ceil(position)) * fraction;
  };
}

/** Returns, for each 8-bit value of one source channel, what it adds to linear sRGB red, green and blue. */
function createContributionTable(profile: Uint8Array, channel: 'r' | 'g' | 'b'): Float32Array {
  const curve = readCurve(readTag(profile, `${channel}TRC`));
  const primary = readTag(profile, `${channel}XYZ`);
  const weights = XYZ_TO_SRGB.map((row) =>
    row.reduce((sum, factor, index) => sum + factor * readFixedPoint(primary, 8 + index * 4), 0),
  );
  return Float32Array.from(
    { length: 256 * 3 },
    (_, index) => curve(Math.floor(index / 3) / 255) * (weights[index % 3] ?? 0),
  );
}

function encodeSrgb(linear: number): number {
  return linear <= 0.0031308 ? 12.92 * linear : 1.055 * linear ** (1 / 2.4) - 0.055;
}

/** The three channels of a gray pixel are equal, so the first stands for all. */
function createGrayTables(profile: Uint8Array): [Float32Array, Float32Array, Float32Array] {
  const curve = readCurve(readTag(profile, 'kTRC'));
  const zeros = new Float32Array(256 * 3);
  return [zeros.map((_, index) => curve(Math.floor(index / 3) / 255)), zeros, zeros];
}

/**
 * Returns a function that converts RGBA pixels in place. Lookup-table profiles, which include all CMYK
 * ones, throw `unsupported-format`.
 */
export function createSrgbConverter(profile: Uint8Array): (rgba: Uint8ClampedArray) => void {
  const [redTable, greenTable, blueTable] = hasAscii(profile, 'GRAY', COLOR_SPACE_OFFSET)
    ? createGrayTables(profile)
    : [
        createContributionTable(profile, 'r'),
        createContributionTable(profile, 'g'),
        createContributionTable(profile, 'b'),
      ];
  const encodingTable = Uint8ClampedArray.from(
    { length: ENCODING_STEP_COUNT + 1 },
    (_, step) => encodeSrgb(step / ENCODING_STEP_COUNT) * 255,
  );
  return (rgba) => {
    for (let offset = 0; offset < rgba.length; offset += 4) {
      const red = (rgba[offset] ?? 0) * 3;
      const green = (rgba[offset + 1] ?? 0) * 3;
      const blue = (rgba[offset + 2] ?? 0) * 3;
      for (let channel = 0; channel < 3; channel++) {
        const linear =
          (redTable[red + channel] ?? 0) +
          (greenTable[green + channel] ?? 0) +
          (blueTable[blue + channel] ?? 0);
        rgba[offset + channel] =
          linear <= 0 ? 0 : (encodingTable[(linear * ENCODING_STEP_COUNT + 0.5) | 0] ?? 255);
      }
    }
  };
}
