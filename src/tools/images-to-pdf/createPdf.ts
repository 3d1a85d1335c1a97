import { throwIfAborted } from '@/domain/errors';
import { createOutputBaseName } from '@/domain/fileNames';
import type { Size } from '@/domain/geometry';
import { MAX_SIDE_PX } from '@/domain/limits';
import { getImageSource, type ImageInput, type ImageSource } from '@/domain/media';
import type { OutputFile } from '@/domain/outputs';
import { stripMetadata } from '@/formats/stripMetadata';
import { withDecodedImage } from '@/services/decodeImage';
import { encodeScene } from '@/services/drawing/rasterizeScene';
import { createImageScene } from '@/services/drawing/scene';
import { writeScenePreview } from '@/services/encodeImage';
import type { JobContext } from '@/services/jobTask';

import { getPageLayout, type PageOptions } from './pageLayout';
import { createPageScene } from './pageScene';
import { serializePdf, type PdfPage } from './pdfDocument';

/** Over 400 DPI on a full A4 page. The limit bounds the memory that 20 encoded pages take. */
export const MAX_PAGE_MEGAPIXELS = 16;

export interface PdfOptions extends PageOptions {
  /** 1 to 100. */
  quality: number;
}

/** Returns the long side at which `image` is embedded. */
function getEmbeddedSide({ width, height }: Size): number {
  const scale = Math.min(1, Math.sqrt((MAX_PAGE_MEGAPIXELS * 1e6) / (width * height)));
  return Math.min(MAX_SIDE_PX, Math.floor(Math.max(width, height) * scale));
}

export function isReducedInPdf(image: Size): boolean {
  return getEmbeddedSide(image) < Math.max(image.width, image.height);
}

/** Holds one decoded image at a time. Decoding converts to sRGB, because PDF readers ignore a JPEG's profile. */
export async function createPdf(
  context: JobContext,
  images: ImageInput[],
  options: PdfOptions,
): Promise<OutputFile> {
  const { device, signal } = context;
  const pages: PdfPage[] = [];
  let preview: ImageSource | undefined;
  for (const input of images) {
    throwIfAborted(signal);
    await withDecodedImage(context, getImageSource(input), getEmbeddedSide(input), async (image) => {
      const layout = getPageLayout(input, options);
      const pixelSize = { width: image.width(), height: image.height() };
      const encodedBytes = await encodeScene(
        device,
        createImageScene(image, pixelSize),
        'jpeg',
        options.quality,
      );
      pages.push({ layout, pixelSize, jpegBytes: stripMetadata(encodedBytes) });
      preview ??= await writeScenePreview(context, createPageScene(image, layout));
    });
    context.reportProgress(pages.length / images.length);
  }

  throwIfAborted(signal);
  const uri = context.createFileUri('pdf');
  await device.files.writeBytes(uri, await serializePdf(pages));
  return {
    uri,
    format: 'pdf',
    size: null,
    preview,
    baseName: createOutputBaseName(images[0]?.name ?? '', 'pages'),
  };
}
