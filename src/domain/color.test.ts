import { convertHslToRgb, convertRgbToHsl, parseTypedHexColor, toHexColor, toRgbColor } from './color';

const COLORS = [
  ['#FF0000', { hue: 0, saturation: 100, lightness: 50 }],
  ['#336699', { hue: 210, saturation: 50, lightness: 40 }],
  ['#CC33CC', { hue: 300, saturation: 60, lightness: 50 }],
  ['#333333', { hue: 0, saturation: 0, lightness: 20 }],
];

it.each(COLORS)('converts %s to HSL', (hex, hsl) => {
  expect(convertRgbToHsl(toRgbColor(hex))).toEqual(hsl);
});

it.each(COLORS)('converts HSL to %s', (hex, hsl) => {
  expect(toHexColor(convertHslToRgb(hsl))).toBe(hex);
});

it.each([
  ['0ea5e9', '#0EA5E9'],
  [' #fa0 ', '#FFAA00'],
  ['#12345', null],
])('reads the typed color %j as %j', (text, expected) => {
  expect(parseTypedHexColor(text)).toBe(expected);
});
