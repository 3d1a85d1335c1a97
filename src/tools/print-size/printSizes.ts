import { scaleSize, type Size } from '@/domain/geometry';
import { MAX_PIXEL_COUNT, MAX_SIDE_PX } from '@/domain/limits';
import type { NumberRule } from '@/domain/typedNumbers';

export const LENGTH_UNITS = ['cm', 'mm', 'in'] as const;

export type LengthUnit = (typeof LENGTH_UNITS)[number];

const MILLIMETERS_PER_UNIT: Record<LengthUnit, number> = { cm: 10, mm: 1, in: 25.4 };
const LENGTH_FRACTION_DIGITS = 3;

export const LENGTH_RULES: Record<LengthUnit, NumberRule> = {
  cm: { minimum: 1, maximum: 200, allowsFraction: true },
  mm: { minimum: 10, maximum: 2000, allowsFraction: true },
  in: { minimum: 0.4, maximum: 80, allowsFraction: true },
};

export const DPI_RULE: NumberRule = { minimum: 30, maximum: 2400 };
export const DEFAULT_DPI = 300;

/** Below this density, a print looks soft at arm's length. */
const MIN_SHARP_DPI = 200;

/** `width` and `height` are in `unit`, in portrait orientation. */
export interface PrintPreset extends Size {
  id: string;
  unit: LengthUnit;
  kind: 'photo' | 'passport' | 'usPassport' | 'a4' | 'a5';
}

export const DEFAULT_PRESET: PrintPreset = { id: '10x15', kind: 'photo', width: 10, height: 15, unit: 'cm' };

export const PRINT_PRESETS: PrintPreset[] = [
  DEFAULT_PRESET,
  { id: '4x6', kind: 'photo', width: 4, height: 6, unit: 'in' },
  { id: 'passport', kind: 'passport', width: 35, height: 45, unit: 'mm' },
  { id: 'us-passport', kind: 'usPassport', width: 2, height: 2, unit: 'in' },
  { id: '13x18', kind: 'photo', width: 13, height: 18, unit: 'cm' },
  { id: '5x7', kind: 'photo', width: 5, height: 7, unit: 'in' },
  { id: '8x10', kind: 'photo', width: 8, height: 10, unit: 'in' },
  { id: 'a5', kind: 'a5', width: 148, height: 210, unit: 'mm' },
  { id: 'a4', kind: 'a4', width: 210, height: 297, unit: 'mm' },
];

export function toMillimeters(length: number, unit: LengthUnit): number {
  return length * MILLIMETERS_PER_UNIT[unit];
}

export function fromMillimeters(lengthMm: number, unit: LengthUnit): number {
  return Number((lengthMm / MILLIMETERS_PER_UNIT[unit]).toFixed(LENGTH_FRACTION_DIGITS));
}

export function isLandscape({ width, height }: Size): boolean {
  return width > height;
}

export function orientSize({ width, height }: Size, toLandscape: boolean): Size {
  const [shortSide, longSide] = [Math.min(width, height), Math.max(width, height)];
  return toLandscape ? { width: longSide, height: shortSide } : { width: shortSide, height: longSide };
}

/** Returns the preset in millimeters, oriented like `photoSize`. A passport photo is always portrait. */
export function getPresetSizeMm({ width, height, unit, kind }: PrintPreset, photoSize: Size): Size {
  const sizeMm = { width: toMillimeters(width, unit), height: toMillimeters(height, unit) };
  return orientSize(sizeMm, kind !== 'passport' && isLandscape(photoSize));
}

/** Returns the preset that has `sizeMm` in either orientation. */
export function findPreset(sizeMm: Size): PrintPreset | undefined {
  const { width, height } = orientSize(sizeMm, false);
  return PRINT_PRESETS.find(
    (preset) =>
      preset.width === fromMillimeters(width, preset.unit) &&
      preset.height === fromMillimeters(height, preset.unit),
  );
}

export function getPixelSize(sizeMm: Size, dpi: number): Size {
  return scaleSize(sizeMm, dpi / MILLIMETERS_PER_UNIT.in);
}

export function exceedsPixelLimits(sizeMm: Size, dpi: number): boolean {
  const { width, height } = getPixelSize(sizeMm, dpi);
  return width * height > MAX_PIXEL_COUNT || Math.max(width, height) > MAX_SIDE_PX;
}

/** Returns the density that `cropSize` provides at `sizeMm` if it is too low for a sharp print, otherwise null. */
export function findLowDpi(cropSize: Size, sizeMm: Size, dpi: number): number | null {
  const sourceDpi = Math.round((cropSize.width * MILLIMETERS_PER_UNIT.in) / sizeMm.width);
  return sourceDpi < Math.min(dpi, MIN_SHARP_DPI) ? sourceDpi : null;
}
