import { useMemo } from 'react';

import type { ImageInput, VideoInput } from '@/domain/media';
import { useToolSession } from '@/providers/ToolSession';

/** Returns the tool's photos. The list keeps its identity between renders. */
export function useImageInputs(): ImageInput[] {
  const { inputs } = useToolSession().jobState;
  return useMemo(() => inputs.filter((input) => input.kind === 'image'), [inputs]);
}

/** Returns the tool's only photo, or the selected one of a batch. */
export function useImageInput(): ImageInput {
  const { selectedIndex } = useToolSession();
  const input = useImageInputs()[selectedIndex];
  if (!input) throw new Error(`The session has no image input at index ${selectedIndex}`);
  return input;
}

export function useVideoInput(): VideoInput {
  const [input] = useToolSession().jobState.inputs;
  if (input?.kind !== 'video') throw new Error('The session has no video input');
  return input;
}
