import { readFileSync } from 'node:fs';
import path from 'node:path';

import { isImageFormat, isVideoFormat, type FileFormat } from '@/domain/fileFormats';
import { MAX_PIXEL_COUNT } from '@/domain/limits';

export interface CorpusFile {
  path: string;
  absolutePath: string;
  format: FileFormat;
  displayWidth: number;
  displayHeight: number;
  hasAlpha: boolean;
  hasGps: boolean;
  frameCount: number;
}

const corpusDirectory = process.env.CORPUS_DIRECTORY ?? '';

export const getCorpusPath = (relativePath: string): string => path.join(corpusDirectory, relativePath);

export const corpusFiles: CorpusFile[] = JSON.parse(readFileSync(getCorpusPath('manifest.json'), 'utf8')).map(
  (file: CorpusFile) => ({ ...file, absolutePath: getCorpusPath(file.path) }),
);

/** Every image within the input limit. */
export const corpusImages = corpusFiles.filter(
  (file) => isImageFormat(file.format) && file.displayWidth * file.displayHeight <= MAX_PIXEL_COUNT,
);

export const corpusVideos = corpusFiles.filter((file) => isVideoFormat(file.format));
