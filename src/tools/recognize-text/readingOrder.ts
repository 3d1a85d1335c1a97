import type { TextLine } from '@/domain/device/recognition';
import type { Rect } from '@/domain/geometry';

/** Lines that stand side by side, from left to right. */
type Row = TextLine[];
type Interval = [start: number, end: number];

/** The lines of a text column are at least this many times as wide as high; table cells are shorter. */
const MIN_COLUMN_LINE_ASPECT = 6;
const MIN_VERTICAL_LINE_ASPECT = 2;
/** In line heights. */
const MIN_PARAGRAPH_GAP = 1;

function getHorizontalInterval({ x, width }: Rect): Interval {
  return [x, x + width];
}

/** The middle half of the box, because the boxes of consecutive lines often overlap. */
function getVerticalInterval({ y, height }: Rect): Interval {
  return [y + height / 4, y + (height * 3) / 4];
}

function getCenterY({ box }: TextLine): number {
  return box.y + box.height / 2;
}

/** Splits `lines` wherever no interval spans the gap, in ascending order. */
function splitAtGaps(lines: TextLine[], getInterval: (box: Rect) => Interval): TextLine[][] {
  const groups: TextLine[][] = [];
  let groupEnd = -Infinity;
  for (const line of [...lines].sort(
    (first, second) => getInterval(first.box)[0] - getInterval(second.box)[0],
  )) {
    const [start, end] = getInterval(line.box);
    if (start > groupEnd) groups.push([]);
    groups.at(-1)?.push(line);
    groupEnd = Math.max(groupEnd, end);
  }
  return groups;
}

function matchesMostLines(lines: TextLine[], predicate: (line: TextLine) => boolean): boolean {
  return lines.filter(predicate).length * 2 > lines.length;
}

/** False for the two sides of a chat, whose messages alternate. */
function standsBeside(column: TextLine[], otherColumn: TextLine[]): boolean {
  return matchesMostLines(column, (line) =>
    otherColumn.some((other) => Math.abs(getCenterY(line) - getCenterY(other)) < line.box.height),
  );
}

function areTextColumns(columns: TextLine[][]): boolean {
  return columns.every((column, index) => {
    const previous = columns[index - 1];
    return (
      column.length > 1 &&
      matchesMostLines(column, ({ box }) => box.width >= box.height * MIN_COLUMN_LINE_ASPECT) &&
      (!previous || standsBeside(column, previous) || standsBeside(previous, column))
    );
  });
}

function groupIntoRows(lines: TextLine[]): Row[] {
  const rows: Row[] = [];
  for (const line of [...lines].sort((first, second) => getCenterY(first) - getCenterY(second))) {
    const row = rows.at(-1) ?? [];
    const continuesRow =
      row.some((other) => getCenterY(line) - getCenterY(other) < other.box.height / 2) &&
      row.every((other) => splitAtGaps([line, other], getHorizontalInterval).length > 1);
    if (continuesRow) row.push(line);
    else rows.push([line]);
  }
  return rows.map((row) => row.sort((first, second) => first.box.x - second.box.x));
}

/** Splits the page from top to bottom, but keeps together the bands that one gutter runs through. */
function splitIntoSections(lines: TextLine[]): TextLine[][] {
  const sections: TextLine[][] = [];
  for (const band of splitAtGaps(lines, getVerticalInterval)) {
    const section = sections.at(-1);
    if (section && splitAtGaps([...section, ...band], getHorizontalInterval).length > 1)
      section.push(...band);
    else sections.push(band);
  }
  return sections;
}

/** A recursive XY cut: columns are read one after the other, and tables row by row. */
function orderRows(lines: TextLine[]): Row[] {
  const columns = splitAtGaps(lines, getHorizontalInterval);
  if (columns.length > 1 && areTextColumns(columns)) return columns.flatMap(orderRows);
  const sections = splitIntoSections(lines);
  return sections.length > 1 ? sections.flatMap(orderRows) : groupIntoRows(lines);
}

/** Turns vertical lines, which are read from right to left, into horizontal ones. */
function rotateLine(line: TextLine): TextLine {
  const { x, y, width, height } = line.box;
  return { ...line, box: { x: y, y: -x - width, width: height, height: width } };
}

function startsParagraph([line]: Row, [previousLine]: Row = []): boolean {
  if (!line || !previousLine) return false;
  const { y, height } = previousLine.box;
  const gap = line.box.y - y - height;
  return line.box.y < y || gap > Math.max(height, line.box.height) * MIN_PARAGRAPH_GAP;
}

/** Returns the text in reading order, with an empty line between paragraphs. The boxes are in pixels. */
export function joinInReadingOrder(lines: TextLine[]): string {
  const isVertical = matchesMostLines(
    lines,
    ({ text, box }) => text.length > 1 && box.height >= box.width * MIN_VERTICAL_LINE_ASPECT,
  );
  return orderRows(isVertical ? lines.map(rotateLine) : lines)
    .map((row, index, rows) => {
      const text = row.map((line) => line.text).join(' ');
      return startsParagraph(row, rows[index - 1]) ? `\n${text}` : text;
    })
    .join('\n');
}
