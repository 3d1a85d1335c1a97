import type { Device } from '@/domain/device/Device';
import type { TextLine } from '@/domain/device/recognition';
import { throwIfAborted } from '@/domain/errors';
import { clampNumber, type Rect, type Size } from '@/domain/geometry';
import { MAX_SIDE_PX } from '@/domain/limits';
import { getImageSource, type ImageInput } from '@/domain/media';
import { withDecodedImage } from '@/services/decodeImage';
import { createImageScene } from '@/services/drawing/scene';
import { withRecognitionFile } from '@/services/withRecognitionFile';

import { mergeScriptResults, type ScriptResult } from './mergeScriptResults';
import { joinInReadingOrder } from './readingOrder';

/** A limit on the area, because one on the long side would make a scrolling screenshot illegible. */
const MAX_RECOGNIZED_PIXEL_COUNT = 8_000_000;

export interface RecognizedText {
  /** Empty when the image has no text. */
  text: string;
  /** One for each line, in pixels of the input. */
  boxes: Rect[];
}

/** Android reports boxes that extend past the image. */
function convertLineToPixels(line: TextLine, { width, height }: Size): TextLine {
  const x = clampNumber(line.box.x, 0, 1) * width;
  const y = clampNumber(line.box.y, 0, 1) * height;
  const right = clampNumber(line.box.x + line.box.width, 0, 1) * width;
  const bottom = clampNumber(line.box.y + line.box.height, 0, 1) * height;
  return { ...line, text: line.text.trim(), box: { x, y, width: right - x, height: bottom - y } };
}

/** Runs every recognizer of the platform, so that the user never chooses a language. */
export async function recognizeText(
  device: Device,
  input: ImageInput,
  signal: AbortSignal,
): Promise<RecognizedText> {
  async function runRecognizers(uri: string): Promise<ScriptResult[]> {
    const results: ScriptResult[] = [];
    for (const script of device.textRecognizer.scripts) {
      throwIfAborted(signal);
      const lines = await device.textRecognizer.recognizeText(uri, script, signal);
      results.push({
        script,
        lines: lines.map((line) => convertLineToPixels(line, input)).filter(({ text }) => text !== ''),
      });
    }
    return results;
  }

  const scale = Math.sqrt(MAX_RECOGNIZED_PIXEL_COUNT / (input.width * input.height));
  const maxSide = Math.min(MAX_SIDE_PX, Math.max(input.width, input.height) * scale);
  const results = await withDecodedImage({ device, signal }, getImageSource(input), maxSide, (image) =>
    withRecognitionFile(
      device,
      createImageScene(image, { width: image.width(), height: image.height() }),
      runRecognizers,
    ),
  );
  const lines = mergeScriptResults(results);
  return { text: joinInReadingOrder(lines), boxes: lines.map(({ box }) => box) };
}
