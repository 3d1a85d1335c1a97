import type { TextLine, TextScript } from '@/domain/device/recognition';
import type { Rect } from '@/domain/geometry';

export interface ScriptResult {
  script: TextScript;
  /** The boxes are in pixels. */
  lines: TextLine[];
}

/** Below this, a line is a recognizer's guess at a script that it does not know. */
const MIN_CONFIDENCE = 0.3;
const MIN_DUPLICATE_OVERLAP = 0.5;

/** Every recognizer also reads Latin letters, but only the Latin one reads their accents reliably. */
const FOREIGN_LINE_WEIGHT = 0.7;
/** Kana and Hangul identify their language. Han characters do not, so the rest of the page decides. */
const DISTINCTIVE_LINE_WEIGHT = 1.3;
const PAGE_SCRIPT_WEIGHT = 1.15;

const HAN_PATTERN = /[\u3400-\u9fff]/;
const DISTINCTIVE_PATTERNS: Partial<Record<TextScript, RegExp>> = {
  japanese: /[\u3041-\u30fa]/,
  korean: /[\uac00-\ud7a3]/,
};

function getScriptWeight(script: TextScript, text: string): number {
  if (DISTINCTIVE_PATTERNS[script]?.test(text)) return DISTINCTIVE_LINE_WEIGHT;
  return script === 'latin' || HAN_PATTERN.test(text) ? 1 : FOREIGN_LINE_WEIGHT;
}

/** Grows with the length of the box, so that a whole line outscores a confident fragment of it. */
function getLineScore(script: TextScript, { text, box, confidence }: TextLine): number {
  return confidence ** 2 * Math.max(box.width, box.height) * getScriptWeight(script, text);
}

function getPageScore({ script, lines }: ScriptResult): number {
  return lines.reduce((total, line) => total + getLineScore(script, line), 0);
}

function coversSameText(first: Rect, second: Rect): boolean {
  const width = Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height = Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  const smallerArea = Math.min(first.width * first.height, second.width * second.height);
  return width > 0 && height > 0 && width * height >= smallerArea * MIN_DUPLICATE_OVERLAP;
}

/** Keeps the best reading of each line, so that one page may mix scripts. */
export function mergeScriptResults(results: ScriptResult[]): TextLine[] {
  if (results.length === 1) return results.flatMap(({ lines }) => lines);

  const bestPageScore = Math.max(...results.map(getPageScore));
  const candidates = results.flatMap((result) => {
    const { script, lines } = result;
    const pageWeight = script !== 'latin' && getPageScore(result) === bestPageScore ? PAGE_SCRIPT_WEIGHT : 1;
    return lines
      .filter(({ confidence }) => confidence >= MIN_CONFIDENCE)
      .map((line) => ({ script, line, score: getLineScore(script, line) * pageWeight }));
  });

  const accepted: typeof candidates = [];
  for (const candidate of candidates.sort((first, second) => second.score - first.score)) {
    // The boxes of one recognizer overlap on a tilted page, yet they are different lines.
    const isDuplicate = accepted.some(
      ({ script, line }) => script !== candidate.script && coversSameText(line.box, candidate.line.box),
    );
    if (!isDuplicate) accepted.push(candidate);
  }
  return accepted.map(({ line }) => line);
}
