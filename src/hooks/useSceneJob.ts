import type { SkImage } from '@shopify/react-native-skia';
import { useCallback, useMemo, useState } from 'react';

import { createOutputBaseName } from '@/domain/fileNames';
import type { ImageInput } from '@/domain/media';
import {
  getEditFormat,
  getEditQuality,
  getTransparentEditFormat,
  type EditFormat,
} from '@/domain/outputFormats';
import type { Scene } from '@/services/drawing/scene';
import { renderScene } from '@/services/encodeImage';
import { createBatchTask, type JobContext } from '@/services/jobTask';

import { useJob, type Job } from './useJob';
import { useSetting } from './useSetting';
import { useImageInput, useImageInputs } from './useToolInputs';

/** `image` is reduced for the preview and full-size for the export; `input` has the true size. */
export type SceneFactory = (image: SkImage, input: ImageInput) => Scene;

/** An export may first render or decode what its scene needs. */
export type ExportSceneFactory = (
  image: SkImage,
  input: ImageInput,
  context: JobContext,
) => Scene | Promise<Scene>;

export interface SceneJob {
  job: Job;
  /** The output has transparent areas and a format without alpha, so the preview must show them white. */
  isFlattened: boolean;
  /** Props for FormatField. */
  formatField: { value: EditFormat; onChange(format: EditFormat): void; hasAlpha: boolean };
}

/**
 * Exports the memoized `createScene` for every input; null means that the options are invalid. With
 * `addsAlpha` the default format is one that stores transparency.
 */
export function useSceneJob(
  createScene: ExportSceneFactory | null,
  nameSuffix: string,
  addsAlpha = false,
): SceneJob {
  const inputs = useImageInputs();
  const selectedInput = useImageInput();
  const quality = useSetting('defaultJpgQuality');
  const [chosenFormat, setChosenFormat] = useState<EditFormat | null>(null);
  const getFormat = useCallback(
    (input: ImageInput) =>
      chosenFormat ?? (addsAlpha ? getTransparentEditFormat(input) : getEditFormat(input)),
    [chosenFormat, addsAlpha],
  );

  const task = useMemo(
    () =>
      createScene &&
      createBatchTask(inputs, async (context, input) => {
        const scene = await createScene(await context.imageCache.getSkiaImage(input), input, context);
        const file = await renderScene(context, scene, {
          format: getFormat(input),
          quality: getEditQuality(input, getFormat(input), quality),
          isOpaque: !addsAlpha && !input.hasAlphaChannel,
        });
        return { ...file, baseName: createOutputBaseName(input.name, nameSuffix) };
      }),
    [inputs, createScene, getFormat, quality, nameSuffix, addsAlpha],
  );

  const hasAlpha = addsAlpha || inputs.some((input) => input.hasAlpha);
  return {
    job: useJob(task),
    isFlattened: hasAlpha && getFormat(selectedInput) === 'jpeg',
    formatField: { value: getFormat(selectedInput), onChange: setChosenFormat, hasAlpha },
  };
}
