import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkImage,
  type SkPath,
  type SkPathBuilder,
} from '@shopify/react-native-skia';

import { toRect, type Point, type Size } from '@/domain/geometry';
import { getCanvasUnit } from '@/domain/textLayer';
import { createPaint, drawImageInRect, type Scene } from '@/services/drawing/scene';

export type MarkKind = 'pen' | 'highlighter' | 'arrow' | 'rectangle';

/** The stroke widths on offer, in canvas units. */
export const MARK_WIDTHS = [0.3, 0.6, 1.1, 1.8, 3];

const HIGHLIGHTER = { widthFactor: 4, opacity: 0.42 };
const ARROWHEAD = { lengthFactor: 5, maxShaftShare: 0.5, angle: Math.PI / 6 };

export interface MarkStyle {
  kind: MarkKind;
  color: string;
  /** In canvas units. */
  width: number;
}

export interface Mark extends MarkStyle {
  /** In the photo's pixels. An arrow and a rectangle use only the first and the last. */
  points: Point[];
}

export function getStroke({ kind, width }: MarkStyle, size: Size): { strokeWidth: number; opacity: number } {
  const strokeWidth = width * getCanvasUnit(size);
  return kind === 'highlighter'
    ? { strokeWidth: strokeWidth * HIGHLIGHTER.widthFactor, opacity: HIGHLIGHTER.opacity }
    : { strokeWidth, opacity: 1 };
}

/** Curves through the midpoints between `points`, which removes the corners of touch sampling. */
function traceFreehand(builder: SkPathBuilder, points: Point[], end: Point): void {
  'worklet';
  points.forEach((point, index) => {
    const next = points[index + 1];
    if (next) builder.quadTo(point.x, point.y, (point.x + next.x) / 2, (point.y + next.y) / 2);
  });
  builder.lineTo(end.x, end.y);
}

function traceArrow(builder: SkPathBuilder, start: Point, end: Point, strokeWidth: number): void {
  'worklet';
  const direction = Math.atan2(start.y - end.y, start.x - end.x);
  const shaftLength = Math.hypot(end.x - start.x, end.y - start.y);
  const headLength = Math.min(strokeWidth * ARROWHEAD.lengthFactor, shaftLength * ARROWHEAD.maxShaftShare);
  builder.lineTo(end.x, end.y);
  for (const angle of [direction - ARROWHEAD.angle, direction + ARROWHEAD.angle]) {
    builder.moveTo(end.x, end.y);
    builder.lineTo(end.x + Math.cos(angle) * headLength, end.y + Math.sin(angle) * headLength);
  }
}

/** Serves the stroke under the finger and the export. One path keeps a highlight from darkening where it crosses itself. */
export function createMarkPath(kind: MarkKind, points: Point[], strokeWidth: number): SkPath {
  'worklet';
  const builder = Skia.PathBuilder.Make();
  const start = points[0];
  const end = points.at(-1);
  if (start && end) {
    builder.moveTo(start.x, start.y);
    if (kind === 'arrow') traceArrow(builder, start, end, strokeWidth);
    else if (kind === 'rectangle')
      builder.lineTo(end.x, start.y).lineTo(end.x, end.y).lineTo(start.x, end.y).close();
    else traceFreehand(builder, points, end);
  }
  const path = builder.build();
  builder.dispose();
  return path;
}

export function createMarkedScene(image: SkImage, size: Size, marks: Mark[]): Scene {
  return {
    size,
    draw(canvas, disposeLater) {
      drawImageInRect(canvas, image, toRect(size));
      for (const mark of marks) {
        const { strokeWidth, opacity } = getStroke(mark, size);
        const paint = disposeLater(createPaint(mark.color));
        paint.setStyle(PaintStyle.Stroke);
        paint.setStrokeCap(StrokeCap.Round);
        paint.setStrokeJoin(StrokeJoin.Round);
        paint.setStrokeWidth(strokeWidth);
        paint.setAlphaf(opacity);
        canvas.drawPath(disposeLater(createMarkPath(mark.kind, mark.points, strokeWidth)), paint);
      }
    },
  };
}
