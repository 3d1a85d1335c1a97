/** Channels from 0 to 255. */
export interface RgbColor {
  red: number;
  green: number;
  blue: number;
}

/** Hue from 0 to 360; saturation and lightness from 0 to 100. */
export interface HslColor {
  hue: number;
  saturation: number;
  lightness: number;
}

/** Returns `#RRGGBB`. */
export function toHexColor({ red, green, blue }: RgbColor): string {
  const digits = [red, green, blue].map((channel) => Math.round(channel).toString(16).padStart(2, '0'));
  return `#${digits.join('').toUpperCase()}`;
}

/** `hexColor` is `#RRGGBB`. */
export function toRgbColor(hexColor: string): RgbColor {
  const value = Number.parseInt(hexColor.slice(1), 16);
  return { red: value >> 16, green: (value >> 8) & 0xff, blue: value & 0xff };
}

/** Reads 3 or 6 hex digits as people type them, with or without `#`. Returns `#RRGGBB` or null. */
export function parseTypedHexColor(text: string): string | null {
  const digits = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i.exec(text.normalize('NFKC').replace(/\s/g, ''))?.[1];
  if (!digits) return null;
  return `#${(digits.length === 3 ? digits.replace(/./g, '$&$&') : digits).toUpperCase()}`;
}

export function convertRgbToHsl({ red, green, blue }: RgbColor): HslColor {
  const maximum = Math.max(red, green, blue);
  const minimum = Math.min(red, green, blue);
  const chroma = maximum - minimum;
  const lightness = Math.round(((maximum + minimum) / 510) * 100);
  if (chroma === 0) return { hue: 0, saturation: 0, lightness };

  let sector = (red - green) / chroma + 4;
  if (maximum === red) sector = (green - blue) / chroma + 6;
  else if (maximum === green) sector = (blue - red) / chroma + 2;
  const saturation = Math.round((chroma / (255 - Math.abs(maximum + minimum - 255))) * 100);
  return { hue: Math.round(sector * 60) % 360, saturation, lightness };
}

export function convertHslToRgb({ hue, saturation, lightness }: HslColor): RgbColor {
  const amplitude = (saturation / 100) * Math.min(lightness, 100 - lightness);
  const getChannel = (sectorOffset: number): number => {
    const sector = (sectorOffset + hue / 30) % 12;
    return Math.round(2.55 * (lightness - amplitude * Math.max(-1, Math.min(sector - 3, 9 - sector, 1))));
  };
  return { red: getChannel(0), green: getChannel(8), blue: getChannel(4) };
}

/** WCAG relative luminance, from 0 (black) to 1 (white). */
export function getLuminance({ red, green, blue }: RgbColor): number {
  const toLinear = (channel: number): number =>
    channel <= 10 ? channel / 255 / 12.92 : ((channel / 255 + 0.055) / 1.055) ** 2.4;
  return 0.2126 * toLinear(red) + 0.7152 * toLinear(green) + 0.0722 * toLinear(blue);
}
