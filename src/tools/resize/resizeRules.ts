import { clampNumber, limitSize, scaleSize, type Size } from '@/domain/geometry';
import { MAX_SIDE_PX } from '@/domain/limits';
import type { PresetParams } from '@/domain/presets';

export type ResizeParams = PresetParams<'resize'>;

/** The controls' state. A side is null while its typed text is refused. */
export type ResizeDraft =
  | Extract<ResizeParams, { unit: 'percent' }>
  | { unit: 'px'; width: number | null; height: number | null; isAspectLocked: boolean };

export const MAX_PERCENT = 400;
const DEFAULT_PERCENT = 50;

/** Returns `source` scaled so that its `side` is `length`. */
export function scaleToSide(source: Size, side: keyof Size, length: number): Size {
  return scaleSize(source, length / source[side]);
}

/** Both sides are tried, because a rounded side of `bounds` would otherwise shorten the other, typed one. */
function fitWithinBounds(source: Size, bounds: Size): Size {
  const byWidth = scaleToSide(source, 'width', bounds.width);
  const byHeight = scaleToSide(source, 'height', bounds.height);
  if (byWidth.height > bounds.height) return byHeight;
  return byHeight.width > bounds.width ? byWidth : { width: bounds.width, height: bounds.height };
}

export function getResizedSize(source: Size, params: ResizeParams): Size {
  if (params.unit === 'percent') return scaleSize(source, params.percent / 100);
  return params.isAspectLocked
    ? fitWithinBounds(source, params)
    : { width: params.width, height: params.height };
}

/** Returns null while a side is missing. */
export function toResizeParams(draft: ResizeDraft): ResizeParams | null {
  if (draft.unit === 'percent') return draft;
  const { width, height } = draft;
  return width === null || height === null ? null : { ...draft, width, height };
}

/** Returns the pixel bounds that hold every one of `sizes`. */
function createPixelDraft(sizes: Size[]): ResizeDraft {
  return {
    unit: 'px',
    width: Math.max(...sizes.map((size) => size.width)),
    height: Math.max(...sizes.map((size) => size.height)),
    isAspectLocked: true,
  };
}

/** Half size: in pixels for one photo, and in percent for a batch, whose photos differ in size. */
export function getInitialDraft(sources: Size[]): ResizeDraft {
  if (sources.length > 1) return { unit: 'percent', percent: DEFAULT_PERCENT };
  return createPixelDraft(
    sources.map((source) => limitSize(scaleSize(source, DEFAULT_PERCENT / 100), MAX_SIDE_PX)),
  );
}

/** Expresses the result of `params` in `unit`, as nearly as that unit can. */
export function convertToUnit(
  sources: Size[],
  params: ResizeParams | null,
  unit: ResizeParams['unit'],
): ResizeDraft {
  const currentParams = params ?? { unit: 'percent', percent: DEFAULT_PERCENT };
  if (unit === 'px') return createPixelDraft(sources.map((source) => getResizedSize(source, currentParams)));
  const scales = sources.map((source) => getResizedSize(source, currentParams).width / source.width);
  return { unit, percent: clampNumber(Math.round(Math.min(...scales) * 100), 1, MAX_PERCENT) };
}
