import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import { writeBmp } from './writeBmp';

it('writes BGRA pixels that Skia decodes to the same colors and positions', () => {
  const size = { width: 2, height: 2 };
  const bgra = Uint8Array.of(1, 2, 3, 255, 4, 5, 6, 255, 7, 8, 9, 255, 10, 11, 12, 255);

  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(writeBmp({ ...size, data: bgra })));

  const rgba = image?.readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  expect([...(rgba ?? [])]).toEqual([3, 2, 1, 255, 6, 5, 4, 255, 9, 8, 7, 255, 12, 11, 10, 255]);
});
