import { strFromU8, unzlibSync } from 'fflate';

import { readAscii } from './bytes';

const MAX_KEYWORD_LENGTH = 79;
const MAX_INFLATED_LENGTH = 1_000_000;

export const PNG_TEXT_CHUNK_TYPES = ['tEXt', 'zTXt', 'iTXt'];

export interface PngText {
  keyword: string;
  text: string;
}

/** Returns at most MAX_INFLATED_LENGTH bytes, and none for a malformed stream. */
function inflateBytes(stream: Uint8Array): Uint8Array {
  try {
    return unzlibSync(stream, { out: new Uint8Array(MAX_INFLATED_LENGTH) }).slice();
  } catch {
    return new Uint8Array(0);
  }
}

function skipString(bytes: Uint8Array): Uint8Array {
  return bytes.subarray(bytes.indexOf(0) + 1);
}

/** Inflates an iCCP or zTXt payload: a keyword, a compression method and a zlib stream. */
export function inflateKeywordPayload(payload: Uint8Array): Uint8Array {
  return inflateBytes(skipString(payload).subarray(1));
}

/** `type` is one of PNG_TEXT_CHUNK_TYPES. */
export function readPngText({ type, payload }: { type: string; payload: Uint8Array }): PngText {
  const [keyword = ''] = readAscii(payload, 0, MAX_KEYWORD_LENGTH).split('\0');
  const body = skipString(payload);
  if (type !== 'iTXt') {
    const isLatin1 = true;
    return { keyword, text: strFromU8(type === 'zTXt' ? inflateKeywordPayload(payload) : body, isLatin1) };
  }
  // The compression flag and method, the language and the translated keyword precede the text.
  const text = skipString(skipString(body.subarray(2)));
  return { keyword, text: strFromU8(body[0] ? inflateBytes(text) : text) };
}

/** ImageMagick and GIMP store a metadata block as text: a name, a length and hexadecimal digits. */
export function readRawProfile({ keyword, text }: PngText): { kind: string; bytes: Uint8Array } | undefined {
  const kind = /^Raw profile type (\w+)$/.exec(keyword)?.[1]?.toLowerCase();
  if (!kind) return undefined;
  const digits = text.trim().split(/\s+/).slice(2).join('');
  const bytes = Uint8Array.from(digits.match(/../g) ?? [], (pair) => parseInt(pair, 16));
  return { kind: kind === 'app1' ? 'exif' : kind, bytes };
}
