import { z } from 'zod';

import type { Size } from './geometry';

export const MIN_TEXT_SIZE = 2;
export const MAX_TEXT_SIZE = 30;
export const DEFAULT_TEXT_SIZE = 8;

export const hexColorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);

export const textLayerSchema = z.object({
  id: z.string(),
  text: z.string(),
  /** The center of the text, as fractions of the canvas width and height. */
  x: z.number().min(0).max(1),
  y: z.number().min(0).max(1),
  /** The font size in canvas units; see `getCanvasUnit`. */
  size: z.number().min(MIN_TEXT_SIZE).max(MAX_TEXT_SIZE),
  color: hexColorSchema,
});

export type TextLayer = z.infer<typeof textLayerSchema>;

/** Returns 1% of the canvas's mean side in pixels, so that a size looks the same at every resolution. */
export function getCanvasUnit({ width, height }: Size): number {
  return Math.sqrt(width * height) / 100;
}

/** Replaces the layer with the id of `layer`, or appends it. A layer without visible text is removed. */
export function upsertTextLayer(layers: TextLayer[], layer: TextLayer): TextLayer[] {
  const text = layer.text.trim();
  if (!text) return layers.filter(({ id }) => id !== layer.id);
  if (!layers.some(({ id }) => id === layer.id)) return [...layers, { ...layer, text }];
  return layers.map((item) => (item.id === layer.id ? { ...layer, text } : item));
}
