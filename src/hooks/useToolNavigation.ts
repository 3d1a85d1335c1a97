import { router } from 'expo-router';
import { useMemo } from 'react';

import type { ExternalFile } from '@/domain/device/exchange';
import type { MediaInput } from '@/domain/media';
import type { ToolId } from '@/domain/toolIds';
import { useServices } from '@/providers/ServicesProvider';

export interface ToolNavigation {
  /** Opens a tool on `inputs`. They stay the caller's, which must stay mounted beneath the tool. */
  openToolWithInputs(toolId: ToolId, inputs: MediaInput[]): void;
  /** Opens the list of tools that accept `files`. */
  openToolChooser(files: ExternalFile[]): void;
}

export function useToolNavigation(): ToolNavigation {
  const { device, inputHandoffs, fileHandoffs } = useServices();
  return useMemo(
    () => ({
      openToolWithInputs(toolId, inputs) {
        const handoff = device.system.createUuid();
        inputHandoffs.set(handoff, inputs);
        router.push({ pathname: '/tool/[toolId]', params: { toolId, handoff } });
      },
      openToolChooser(files) {
        const handoff = device.system.createUuid();
        fileHandoffs.set(handoff, files);
        router.push({ pathname: '/choose-tool', params: { handoff } });
      },
    }),
    [device, inputHandoffs, fileHandoffs],
  );
}

/** Goes back, or to Home when a link opened the app on this screen. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
