import { useCallback, useState } from 'react';

import type { ExternalFile, IncomingShareReader } from '@/domain/device/exchange';
import type { AppError } from '@/domain/errors';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { useMediaImport, type MediaImport, type PickSource } from '@/hooks/useMediaImport';
import { useServices } from '@/providers/ServicesProvider';
import type { ImportResult } from '@/services/importMedia';

export interface MediaSource {
  /** The key of the files in `fileHandoffs`. */
  handoffId?: string;
  /** The files come from the system's share sheet. */
  isShare: boolean;
}

interface ChosenMedia {
  mediaImport: MediaImport;
  result: ImportResult | null;
  error: AppError | null;
  isLoading: boolean;
  pickMedia(source: PickSource): void;
  clearMedia(): void;
}

type ImportTask = () => Promise<ImportResult | null>;

/** Leaves a newer share alone, because clearing deletes the copies of whichever share is current. */
function clearImportedShare(incomingShare: IncomingShareReader, importedFiles: ExternalFile[]): void {
  const importedUris = importedFiles.map(({ uri }) => uri);
  if (incomingShare.getSharedFiles().every(({ uri }) => importedUris.includes(uri)))
    incomingShare.clearSharedFiles();
}

/** Imports the files that the screen was opened with, and afterwards those that the user picks. */
export function useChosenMedia({ handoffId = '', isShare }: MediaSource): ChosenMedia {
  const { device, fileHandoffs } = useServices();
  const mediaImport = useMediaImport();
  const { importFiles } = mediaImport;

  const importInitialFiles = useCallback(async () => {
    const files = isShare ? device.incomingShare.getSharedFiles() : (fileHandoffs.get(handoffId) ?? []);
    try {
      return files.length > 0 ? await importFiles(files, 'any') : null;
    } finally {
      if (isShare) clearImportedShare(device.incomingShare, files);
    }
  }, [device, fileHandoffs, handoffId, importFiles, isShare]);

  const [task, setTask] = useState<ImportTask | null>(() => importInitialFiles);
  const { value, error, isLoading } = useAsyncResult(task);

  return {
    mediaImport,
    result: task && !isLoading ? value : null,
    error: error?.code === 'cancelled' ? null : error,
    isLoading,
    pickMedia: (source) => setTask(() => () => mediaImport.pickMedia(source, 'any')),
    clearMedia() {
      setTask(null);
      mediaImport.discardImports();
    },
  };
}
