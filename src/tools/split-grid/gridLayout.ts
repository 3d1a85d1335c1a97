import type { Rect, Size } from '@/domain/geometry';

export interface GridOptions {
  columnCount: number;
  rowCount: number;
  /** A tile's width divided by its height. Null divides the whole photo. */
  tileRatio: number | null;
  /** Where a grid that is smaller than the photo lies: 0 is at the top or left, and 100 at the opposite edge. */
  offsetPercent: number;
}

export interface GridLayout {
  /** The part of the photo that the tiles cover. */
  bounds: Rect;
  /** Whole pixels, in reading order. */
  tiles: Rect[];
}

/** Returns the largest area that divides into equal whole-pixel tiles of `tileRatio`. */
function getCroppedSize(size: Size, columnCount: number, rowCount: number, tileRatio: number): Size {
  const maxWidth = Math.floor(size.width / columnCount);
  const maxHeight = Math.floor(size.height / rowCount);
  const tileWidth = Math.max(1, Math.min(maxWidth, Math.round(maxHeight * tileRatio)));
  const tileHeight = Math.max(1, Math.min(maxHeight, Math.round(tileWidth / tileRatio)));
  return { width: tileWidth * columnCount, height: tileHeight * rowCount };
}

/** A photo with fewer pixels than columns or rows gets one for each pixel. */
export function getGridLayout(size: Size, options: GridOptions): GridLayout {
  const columnCount = Math.min(options.columnCount, size.width);
  const rowCount = Math.min(options.rowCount, size.height);
  const { width, height } = options.tileRatio
    ? getCroppedSize(size, columnCount, rowCount, options.tileRatio)
    : size;
  const x = Math.round(((size.width - width) * options.offsetPercent) / 100);
  const y = Math.round(((size.height - height) * options.offsetPercent) / 100);
  const getColumnEdge = (column: number): number => x + Math.round((width * column) / columnCount);
  const getRowEdge = (row: number): number => y + Math.round((height * row) / rowCount);

  const tiles = Array.from({ length: columnCount * rowCount }, (_value, index) => {
    const column = index % columnCount;
    const row = Math.floor(index / columnCount);
    return {
      x: getColumnEdge(column),
      y: getRowEdge(row),
      width: getColumnEdge(column + 1) - getColumnEdge(column),
      height: getRowEdge(row + 1) - getRowEdge(row),
    };
  });
  return { bounds: { x, y, width, height }, tiles };
}
