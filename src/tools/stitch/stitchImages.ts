import type { SkImage } from '@shopify/react-native-skia';

import type { Device } from '@/domain/device/Device';
import { throwIfAborted } from '@/domain/errors';
import { createOutputBaseName } from '@/domain/fileNames';
import { getImageSource, type ImageInput } from '@/domain/media';
import { getEditFormat, type EditFormat } from '@/domain/outputFormats';
import { decodeImage } from '@/services/decodeImage';
import { createPaint, drawImageInRect, type Scene } from '@/services/drawing/scene';
import { renderScene, type ImageEncoding } from '@/services/encodeImage';
import type { JobTask } from '@/services/jobTask';

import type { StitchLayout } from './stitchLayout';

export interface DecodedImages {
  imagesById: Map<string, SkImage>;
  dispose(): void;
}

export interface StitchOptions {
  inputs: ImageInput[];
  layout: StitchLayout;
  gapColor: string;
}

/** The format that the inputs share; otherwise JPG, or PNG when one of them has alpha. */
export function getStitchFormat(inputs: ImageInput[]): EditFormat {
  const [format, ...otherFormats] = new Set(inputs.map(getEditFormat));
  if (format && otherFormats.length === 0) return format;
  return inputs.some((input) => input.hasAlpha) ? 'png' : 'jpeg';
}

/** Decodes one input after another, each with its long side at most `getMaxSide`. The caller disposes of the result. */
export async function decodeImages(
  { device, signal }: { device: Device; signal: AbortSignal },
  inputs: ImageInput[],
  getMaxSide: (input: ImageInput, index: number) => number,
): Promise<DecodedImages> {
  const imagesById = new Map<string, SkImage>();
  const dispose = (): void => imagesById.forEach((image) => image.dispose());
  try {
    for (const [index, input] of inputs.entries()) {
      throwIfAborted(signal);
      imagesById.set(
        input.id,
        await decodeImage(device, getImageSource(input), getMaxSide(input, index), signal),
      );
    }
    return { imagesById, dispose };
  } catch (error) {
    dispose();
    throw error;
  }
}

export function createStitchScene(
  { inputs, layout, gapColor }: StitchOptions,
  { imagesById }: DecodedImages,
): Scene {
  return {
    size: layout.size,
    draw(canvas, disposeLater) {
      const gapPaint = disposeLater(createPaint(gapColor));
      layout.gaps.forEach((gap) => canvas.drawRect(gap, gapPaint));
      inputs.forEach(({ id }, index) => {
        const image = imagesById.get(id);
        const cell = layout.cells[index];
        if (image && cell) drawImageInRect(canvas, image, cell);
      });
    },
  };
}

export function createStitchTask(options: StitchOptions, encoding: ImageEncoding): JobTask {
  const { inputs, layout } = options;
  const cellSides = layout.cells.map(({ width, height }) => Math.max(width, height));
  return {
    start: 'auto',
    hidesSizeChange: true,
    steps: [
      {
        inputs,
        async run(context) {
          const images = await decodeImages(context, inputs, (_input, index) => cellSides[index] ?? 1);
          try {
            const file = await renderScene(context, createStitchScene(options, images), encoding);
            return { ...file, baseName: createOutputBaseName(inputs[0]?.name ?? '', 'stitched') };
          } finally {
            images.dispose();
          }
        },
      },
    ],
  };
}
