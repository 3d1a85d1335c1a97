import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toAppError, type AppError } from '@/domain/errors';
import type { Output } from '@/domain/outputs';
import { useServices } from '@/providers/ServicesProvider';
import { useToolSession } from '@/providers/ToolSession';
import { exportOutputs, type Destination } from '@/services/exportOutputs';

import { useFeedback } from './useFeedback';

export interface ExportControls {
  /** The destination of the export in progress. */
  activeDestination: Destination | null;
  isSavedToPhotos: boolean;
  error: AppError | null;
  exportTo(destination: Destination): void;
  dismissError(): void;
}

/** Runs one delivery at a time, with its feedback. `deliver` resolves to false when the user cancels. */
export function useDelivery(
  deliver: (destination: Destination) => Promise<boolean>,
): Omit<ExportControls, 'isSavedToPhotos'> {
  const { system } = useServices().device;
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const [activeDestination, setActiveDestination] = useState<Destination | null>(null);
  const [error, setError] = useState<AppError | null>(null);
  // A second tap can arrive before the render that disables the buttons.
  const isBusyRef = useRef(false);

  async function exportTo(destination: Destination): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setActiveDestination(destination);
    try {
      const isDelivered = await deliver(destination);
      if (isDelivered && destination !== 'share') {
        showSuccess(t(destination === 'photos' ? 'export.savedToPhotos' : 'export.savedToFiles'));
      }
    } catch (caughtError) {
      system.playHaptic('failure');
      setError(toAppError(caughtError, 'save-failed'));
    } finally {
      isBusyRef.current = false;
      setActiveDestination(null);
    }
  }

  return { activeDestination, error, exportTo, dismissError: () => setError(null) };
}

/** Exports the current tool's `outputs`. */
export function useExport(outputs: Output[]): ExportControls {
  const services = useServices();
  const { toolId, markResultExported } = useToolSession();
  const [savedIds, setSavedIds] = useState<string[]>([]);
  const unsavedOutputs = outputs.filter((output) => !savedIds.includes(output.id));

  async function deliverOutputs(destination: Destination): Promise<boolean> {
    if (destination !== 'photos') return exportOutputs(services, toolId, outputs, destination);
    await exportOutputs(services, toolId, unsavedOutputs, destination, (id) =>
      setSavedIds((ids) => [...ids, id]),
    );
    return true;
  }

  const delivery = useDelivery(async (destination) => {
    const isDelivered = await deliverOutputs(destination);
    if (isDelivered) markResultExported();
    return isDelivered;
  });

  return { ...delivery, isSavedToPhotos: outputs.length > 0 && unsavedOutputs.length === 0 };
}
