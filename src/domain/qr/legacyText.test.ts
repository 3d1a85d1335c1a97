import { decodeLegacyText } from './legacyText';

describe('decodeLegacyText', () => {
  it.each([
    ['938c8b9e', '東京'],
    ['82b182f182c982bf82cd', 'こんにちは'],
    ['4e3a8e5293633b', 'N:山田;'],
  ])('reads %s as Shift JIS', (hex, expectedText) => {
    expect(decodeLegacyText([...Buffer.from(hex, 'hex')])).toBe(expectedText);
  });

  it.each(['Café', 'Cafés', 'Größe', 'informação', 'ÉTÉ', 'généré ici'])('reads %s as ISO 8859-1', (text) => {
    expect(decodeLegacyText([...Buffer.from(text, 'latin1')])).toBe(text);
  });
});
