import type { Rect, Size } from '../geometry';

/** One confidence byte a pixel (255 is subject). It stretches over the whole image, whatever its own size. */
export interface SubjectMask extends Size {
  data: Uint8Array;
}

export interface SubjectSegmenter {
  /** True on Android, whose bundled model finds only people. */
  findsPeopleOnly: boolean;
  /** `uri` is an upright, opaque JPEG or PNG. Returns null when the platform reports no subject. */
  segmentSubject(uri: string, signal: AbortSignal): Promise<SubjectMask | null>;
}

export type TextScript = 'latin' | 'chinese' | 'japanese' | 'korean' | 'automatic';

export interface TextLine {
  text: string;
  /** Fractions of the image size, from its top left corner. */
  box: Rect;
  /** 0 to 1. */
  confidence: number;
}

export interface TextRecognizer {
  /** The recognizers that the platform has: `automatic` on iOS, and one for each script on Android. */
  scripts: readonly TextScript[];
  /** `uri` is an upright, opaque JPEG or PNG. The lines come in no particular order. */
  recognizeText(uri: string, script: TextScript, signal: AbortSignal): Promise<TextLine[]>;
}
