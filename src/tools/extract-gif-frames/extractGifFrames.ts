import { createOutputBaseName } from '@/domain/fileNames';
import type { ImageInput } from '@/domain/media';
import type { OutputFile } from '@/domain/outputs';
import { createImageScene } from '@/services/drawing/scene';
import { renderScene, type ImageEncoding } from '@/services/encodeImage';
import { forEachGifFrame } from '@/services/gif/gifFrames';
import type { JobContext } from '@/services/jobTask';

/** Writes the frames at `frameIndices` in playing order. Their numbers are padded, so that the names sort. */
export async function extractGifFrames(
  context: JobContext,
  input: ImageInput,
  frameIndices: number[],
  encoding: ImageEncoding,
): Promise<OutputFile<{ frameIndex: number }>[]> {
  const selectedIndices = new Set(frameIndices);
  const digitCount = String(input.frameCount).length;
  const outputs: OutputFile<{ frameIndex: number }>[] = [];
  await forEachGifFrame(context, input, Math.max(...frameIndices) + 1, async (image, frameIndex) => {
    if (!selectedIndices.has(frameIndex)) return;
    outputs.push({
      ...(await renderScene(context, createImageScene(image, input), encoding)),
      baseName: createOutputBaseName(input.name, `frame-${String(frameIndex + 1).padStart(digitCount, '0')}`),
      details: { frameIndex },
    });
    context.reportProgress(outputs.length / selectedIndices.size);
  });
  return outputs;
}
