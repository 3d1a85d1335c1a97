import { degrees, drawImage, PDFDocument, PDFStream, type PDFDict } from '@cantoo/pdf-lib';

import type { Size } from '@/domain/geometry';

import type { PageLayout } from './pageLayout';

export interface PdfPage {
  layout: PageLayout;
  /** An upright sRGB JPEG of `pixelSize`. It is embedded unchanged. */
  jpegBytes: Uint8Array;
  pixelSize: Size;
}

/**
 * Replaces `embedJpg`, whose stream is serialized one byte at a time: on Hermes, 20 photos would block
 * the JavaScript thread for seconds.
 */
class BlockCopiedStream extends PDFStream {
  private readonly contents: Uint8Array;

  constructor(dictionary: PDFDict, contents: Uint8Array) {
    super(dictionary);
    this.contents = contents;
  }

  override getContentsSize(): number {
    return this.contents.length;
  }

  override copyBytesInto(buffer: Uint8Array, startOffset: number): number {
    this.updateDict();
    const encoder = new TextEncoder();
    let offset = startOffset + this.dict.copyBytesInto(buffer, startOffset);
    for (const part of [encoder.encode('\nstream\n'), this.contents, encoder.encode('\nendstream')]) {
      buffer.set(part, offset);
      offset += part.length;
    }
    return offset - startOffset;
  }
}

function addImagePage(document: PDFDocument, { layout, jpegBytes, pixelSize }: PdfPage): void {
  const dictionary = document.context.obj({
    Type: 'XObject',
    Subtype: 'Image',
    Width: pixelSize.width,
    Height: pixelSize.height,
    BitsPerComponent: 8,
    ColorSpace: 'DeviceRGB',
    Filter: 'DCTDecode',
  });
  const page = document.addPage([layout.size.width, layout.size.height]);
  const imageName = page.node.newXObject(
    'Image',
    document.context.register(new BlockCopiedStream(dictionary, jpegBytes)),
  );
  const noAngle = degrees(0);
  page.pushOperators(
    ...drawImage(imageName, { ...layout.imageRect, rotate: noAngle, xSkew: noAngle, ySkew: noAngle }),
  );
}

/** Returns a PDF without a producer, dates or a file identifier. */
export async function serializePdf(pages: PdfPage[]): Promise<Uint8Array> {
  const document = await PDFDocument.create({ updateMetadata: false });
  for (const page of pages) addImagePage(document, page);
  return document.save({ useObjectStreams: false });
}
