import { convertRgbToHsl, toHexColor, type RgbColor } from '@/domain/color';

export const COLOR_NOTATIONS = ['HEX', 'RGB', 'HSL'] as const;

/** Returns CSS syntax, which is the same in every language. */
export function formatColor(color: RgbColor, notation: (typeof COLOR_NOTATIONS)[number]): string {
  if (notation === 'HEX') return toHexColor(color);
  if (notation === 'RGB') return `rgb(${color.red}, ${color.green}, ${color.blue})`;
  const { hue, saturation, lightness } = convertRgbToHsl(color);
  return `hsl(${hue}, ${saturation}%, ${lightness}%)`;
}
