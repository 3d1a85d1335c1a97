import { clampNumber, getContainRect, scaleSize, type Rect, type Size } from '../geometry';
import { MAX_BATCH_COUNT } from '../limits';
import type { ImageInput } from '../media';
import type { TextLayer } from '../textLayer';

import { CENTERED_CROP, type Crop } from './crop';
import { createLayout, type LayoutId } from './layouts';

export const MASK_IDS = ['square', 'rounded', 'circle', 'heart'] as const;
export const MAX_FRAME_WIDTH = 50;
const DEFAULT_FRAME_WIDTH = 15;
/** The corner radius of the rounded mask, as a fraction of the shortest side of any cell. */
const CORNER_RADIUS_RATIO = 0.14;
const MIN_CANVAS_SIDE_PX = 1080;
const MAX_CANVAS_SIDE_PX = 3072;

export type MaskId = (typeof MASK_IDS)[number];

export interface CollageCell {
  id: string;
  /** Null when a draft's copy of the photo is missing or damaged. */
  photo: ImageInput | null;
  maskId: MaskId;
  crop: Crop;
}

export interface Collage {
  layoutId: LayoutId;
  /** Width divided by height. */
  aspectRatio: number;
  /** In thousandths of the canvas's short side. */
  frameWidth: number;
  /** Also the background, which shows around masks and through transparent photos. */
  frameColor: string;
  /** In slot order. */
  cells: CollageCell[];
  texts: TextLayer[];
}

function createCell(photo: ImageInput, maskId: MaskId): CollageCell {
  return { id: photo.id, photo, maskId, crop: CENTERED_CROP };
}

export function createCollage(photos: ImageInput[], frameColor: string): Collage {
  return {
    layoutId: 'grid',
    aspectRatio: 1,
    frameWidth: DEFAULT_FRAME_WIDTH,
    frameColor,
    cells: photos.map((photo) => createCell(photo, 'square')),
    texts: [],
  };
}

export function listPhotos(cells: CollageCell[]): ImageInput[] {
  return cells.flatMap(({ photo }) => (photo ? [photo] : []));
}

/** Returns the mask that all `cells` have, or null when they differ. */
export function getCommonMaskId(cells: CollageCell[]): MaskId | null {
  return MASK_IDS.find((maskId) => cells.every((cell) => cell.maskId === maskId)) ?? null;
}

export function addPhotos(collage: Collage, photos: ImageInput[]): Collage {
  const maskId = getCommonMaskId(collage.cells) ?? 'square';
  const cells = [...collage.cells, ...photos.map((photo) => createCell(photo, maskId))];
  // Two imports that overlap in time can together exceed the limit that each one checked.
  return { ...collage, cells: cells.slice(0, MAX_BATCH_COUNT) };
}

/** Applies `change` to one cell, or to all of them when `cellId` is null. */
export function changeCells(collage: Collage, cellId: string | null, change: Partial<CollageCell>): Collage {
  const cells = collage.cells.map((cell) =>
    cellId === null || cell.id === cellId ? { ...cell, ...change } : cell,
  );
  return { ...collage, cells };
}

export function removeCell(collage: Collage, cellId: string): Collage {
  return { ...collage, cells: collage.cells.filter(({ id }) => id !== cellId) };
}

export function swapCells(collage: Collage, firstIndex: number, secondIndex: number): Collage {
  const cells = [...collage.cells];
  const [first, second] = [cells[firstIndex], cells[secondIndex]];
  if (!first || !second) return collage;
  [cells[firstIndex], cells[secondIndex]] = [second, first];
  return { ...collage, cells };
}

/** The exported size. It grows with the photos' total resolution, so that small photos are enlarged little. */
export function getCanvasSize({ aspectRatio, cells }: Collage): Size {
  const pixelCount = listPhotos(cells).reduce((total, { width, height }) => total + width * height, 0);
  const longSide = clampNumber(Math.sqrt(pixelCount), MIN_CANVAS_SIDE_PX, MAX_CANVAS_SIDE_PX);
  return scaleSize({ width: aspectRatio, height: 1 }, longSide / Math.max(aspectRatio, 1));
}

export interface PlacedCell extends CollageCell {
  /** The cell's share of the canvas, with the gaps around it. */
  slot: Rect;
  /** What the photo must cover, in whole pixels. */
  frame: Rect;
  /** The same in every cell. Only the rounded mask uses it. */
  cornerRadius: number;
}

/** Rounds the edges rather than the sides, so that neighboring cells leave no seam. */
function insetRect({ x, y, width, height }: Rect, inset: number): Rect {
  const roundEdge = (edge: number): number => Math.round(Number(edge.toFixed(3)));
  const [left, top] = [roundEdge(x + inset), roundEdge(y + inset)];
  return {
    x: left,
    y: top,
    width: roundEdge(x + width - inset) - left,
    height: roundEdge(y + height - inset) - top,
  };
}

/** Lays the cells out on a canvas of `size`, with equal gaps between them and around them. */
export function placeCells(collage: Collage, size: Size): PlacedCell[] {
  const { layoutId, cells, aspectRatio, frameWidth } = collage;
  const gap = (frameWidth / 1000) * Math.min(size.width, size.height);
  const [innerWidth, innerHeight] = [size.width - gap, size.height - gap];
  const unitRects = createLayout(layoutId, cells.length, aspectRatio);
  const sides = unitRects.flatMap(({ width, height }) => [width * innerWidth, height * innerHeight]);
  const cornerRadius = Math.min(...sides) * CORNER_RADIUS_RATIO;
  return unitRects.flatMap((unitRect, index) => {
    const cell = cells[index];
    if (!cell) return [];
    const slot = {
      x: gap / 2 + unitRect.x * innerWidth,
      y: gap / 2 + unitRect.y * innerHeight,
      width: unitRect.width * innerWidth,
      height: unitRect.height * innerHeight,
    };
    const bounds = insetRect(slot, gap / 2);
    const keepsProportions = cell.maskId === 'circle' || cell.maskId === 'heart';
    const frame = keepsProportions ? insetRect(getContainRect({ width: 1, height: 1 }, bounds), 0) : bounds;
    return [{ ...cell, slot, frame, cornerRadius }];
  });
}
