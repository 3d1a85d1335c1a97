import type { SkImage } from '@shopify/react-native-skia';
import { useMemo } from 'react';

import { useImageInput } from '@/hooks/useToolInputs';
import { useUndoHistory, type UndoHistory } from '@/hooks/useUndoHistory';
import type { Scene } from '@/services/drawing/scene';
import { createSelectionScene, type BrushStroke } from '@/services/subject/selection';

export interface Selection {
  /** Memoized. Its alpha is the subject. */
  scene: Scene;
  strokes: UndoHistory<BrushStroke[]>;
  /** No subject was found and none is marked yet, so there is nothing to export. */
  isUnmarked: boolean;
}

/** The detected subject, with the user's brush strokes. */
export function useSelection(matte: SkImage | null): Selection {
  const input = useImageInput();
  const strokes = useUndoHistory<BrushStroke[]>([]);
  const scene = useMemo(
    () => createSelectionScene(input, matte, strokes.value),
    [input, matte, strokes.value],
  );
  return { scene, strokes, isUnmarked: !matte && strokes.value.length === 0 };
}
