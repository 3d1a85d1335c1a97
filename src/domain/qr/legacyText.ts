import Encoding from 'encoding-japanese';

/** Two adjacent kana or kanji. Latin text often parses as Shift JIS too, but yields them only singly. */
const JAPANESE_RUN = /[\u3040-\u30ff\u4e00-\u9fff]{2}/;

/** Decodes a byte segment that is not UTF-8: as Shift JIS, or else as ISO 8859-1, the standard's default. */
export function decodeLegacyText(bytes: number[]): string {
  const shiftJisText = Encoding.convert(bytes, { from: 'SJIS', to: 'UNICODE', type: 'string' });
  const isShiftJis = Encoding.detect(bytes, 'SJIS') === 'SJIS' && JAPANESE_RUN.test(shiftJisText);
  return isShiftJis ? shiftJisText : String.fromCharCode(...bytes);
}
