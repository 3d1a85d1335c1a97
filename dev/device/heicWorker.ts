import decodeHeic from 'heic-decode';

/** The `meta` box, which holds the `colr` boxes, lies at the start of a HEIC file. */
const HEADER_BYTE_COUNT = 65_536;

/** The first `colr` box is either `nclx` with primaries 12, or an ICC profile with "P3" in ASCII or UTF-16. */
function isDisplayP3(bytes: Uint8Array): boolean {
  const header = new TextDecoder('latin1').decode(bytes.subarray(0, HEADER_BYTE_COUNT));
  const typeOffset = header.search(/colr(nclx|prof)/);
  if (typeOffset < 0) return false;
  const boxSize = new DataView(bytes.buffer).getUint32(typeOffset - 4);
  return /^colrnclx\0\f|P\0?3/.test(header.slice(typeOffset, typeOffset - 4 + boxSize));
}

async function decodeToBitmap(blob: Blob): Promise<ImageBitmap> {
  const bytes = new Uint8Array(await blob.arrayBuffer());
  const { width, height, data } = await decodeHeic({ buffer: bytes });
  const colorSpace = isDisplayP3(bytes) ? 'display-p3' : 'srgb';
  // Drawing the bitmap on an sRGB canvas converts its colors.
  return createImageBitmap(
    new ImageData(data as Uint8ClampedArray<ArrayBuffer>, width, height, { colorSpace }),
  );
}

// Replies on the message's port with the upright bitmap, or with an error message.
self.onmessage = ({ data: blob, ports: [replyPort] }: MessageEvent<Blob>) => {
  decodeToBitmap(blob).then(
    (bitmap) => replyPort?.postMessage(bitmap, [bitmap]),
    (error: unknown) => replyPort?.postMessage(String(error)),
  );
};
