import type { SubjectMask, SubjectSegmenter, TextLine, TextRecognizer } from '@/domain/device/recognition';

const MASK_SIDE = 64;

/** A disk at the center, with a radius of 0.3 of each side. */
function createDiskMask(): SubjectMask {
  const data = Uint8Array.from({ length: MASK_SIDE ** 2 }, (_value, index) => {
    const distance = Math.hypot(
      (index % MASK_SIDE) + 0.5 - MASK_SIDE / 2,
      Math.floor(index / MASK_SIDE) + 0.5 - MASK_SIDE / 2,
    );
    return distance < MASK_SIDE * 0.3 ? 255 : 0;
  });
  return { width: MASK_SIDE, height: MASK_SIDE, data };
}

export interface FakeSegmenter extends SubjectSegmenter {
  mask: SubjectMask | null;
  callCount: number;
}

export function createFakeSegmenter(): FakeSegmenter {
  const segmenter: FakeSegmenter = {
    findsPeopleOnly: false,
    mask: createDiskMask(),
    callCount: 0,
    async segmentSubject() {
      segmenter.callCount++;
      return segmenter.mask;
    },
  };
  return segmenter;
}

export interface FakeRecognizer extends TextRecognizer {
  lines: TextLine[];
}

export function createFakeRecognizer(): FakeRecognizer {
  const recognizer: FakeRecognizer = {
    scripts: ['automatic'],
    lines: [
      { text: 'Second line', box: { x: 0.1, y: 0.2, width: 0.6, height: 0.06 }, confidence: 0.9 },
      { text: 'First line', box: { x: 0.1, y: 0.12, width: 0.5, height: 0.06 }, confidence: 0.9 },
    ],
    recognizeText: async () => recognizer.lines,
  };
  return recognizer;
}
