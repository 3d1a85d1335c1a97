import type { AppError } from './errors';
import type { FileFormat } from './fileFormats';
import type { Size } from './geometry';
import type { ImageSource, MediaInput } from './media';

/** A file that a job step wrote, and what verification must find in it. */
export interface OutputFile<Details = unknown> {
  uri: string;
  format: FileFormat;
  /** The file name without its extension; see `createOutputBaseName`. */
  baseName: string;
  /** The displayed size of an image or video; null for a document. */
  size: Size | null;
  maxByteCount?: number;
  video?: { durationMs: number; hasAudio: boolean };
  /** The one exception to the metadata rule: EXIF is copied from this file. */
  exifSourceUri?: string;
  densityDpi?: number;
  /** What screens show instead of a file that `ImageCodec` cannot decode on every platform. */
  preview?: ImageSource;
  /** Whatever the tool's screen needs to describe this result. */
  details?: Details;
}

/** A verified and measured file, ready to export. The last segment of `uri` is `name`. */
export interface Output<Details = unknown> {
  id: string;
  uri: string;
  name: string;
  /** Empty for a tool without input. */
  inputName: string;
  format: FileFormat;
  byteCount: number;
  size: Size | null;
  durationMs: number | null;
  /** The file is an animation or has several pages. */
  isMultiFrame: boolean;
  /** Null for a video, and for a document without a preview. */
  preview: ImageSource | null;
  details?: Details;
}

/** The result of one step: its outputs, or the error that ended it. */
export interface JobItem<Details = unknown> {
  inputs: MediaInput[];
  outputs: Output<Details>[];
  error: AppError | null;
}
