import { useCallback, useEffect, useRef, useState } from 'react';

import type { ExternalFile, PhotoAccess } from '@/domain/device/exchange';
import { toAppError } from '@/domain/errors';
import { INPUT_RULES, type InputKind } from '@/domain/inputRules';
import { useServices } from '@/providers/ServicesProvider';
import { importMedia, type ImportResult } from '@/services/importMedia';
import { deleteTemporaryPath } from '@/services/runJob';
import { getTemporaryDirectory } from '@/services/sandboxLayout';

export type PickSource = 'photos' | 'files';

export interface ImportProgress {
  importedCount: number;
  totalCount: number;
}

export interface MediaImport {
  photoAccess: PhotoAccess;
  /** Null unless files are being imported. */
  progress: ImportProgress | null;
  /** Resolves to null when the user cancels or denies access. Rejects with an AppError. */
  pickMedia(source: PickSource, kind: InputKind, maxCount?: number): Promise<ImportResult | null>;
  /** Imports files that are already at hand, such as shared ones. */
  importFiles(files: ExternalFile[], kind: InputKind, maxCount?: number): Promise<ImportResult>;
  /** Stops a running import and deletes everything imported so far. Unmounting does the same. */
  discardImports(): void;
}

/** Picks and imports media into a directory that lives as long as the component. */
export function useMediaImport(): MediaImport {
  const services = useServices();
  const { device, jobQueue, imageCache } = services;
  const { picker } = device;
  const [directory] = useState(() =>
    getTemporaryDirectory(device.files, 'inputs', device.system.createUuid()),
  );
  const [photoAccess, setPhotoAccess] = useState<PhotoAccess>('undetermined');
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const controllerRef = useRef(new AbortController());

  useEffect(() => {
    const refreshAccess = (): void => void picker.getPhotoAccess().then(setPhotoAccess);
    refreshAccess();
    // The user may return from the system settings with access granted.
    return device.system.addForegroundListener(refreshAccess);
  }, [device, picker]);

  const discardImports = useCallback(() => {
    controllerRef.current.abort();
    controllerRef.current = new AbortController();
    setProgress(null);
    void jobQueue.enqueue(() => {
      imageCache.releaseImage();
      return deleteTemporaryPath(services, directory);
    });
  }, [services, jobQueue, imageCache, directory]);

  useEffect(() => discardImports, [discardImports]);

  const importFiles = useCallback(
    async (files: ExternalFile[], kind: InputKind, maxCount?: number, { signal } = controllerRef.current) => {
      const onProgress = (importedCount: number): void =>
        setProgress({ importedCount, totalCount: files.length });
      onProgress(0);
      try {
        return await jobQueue.enqueue(() =>
          importMedia(device, files, { kind, maxCount, directory, signal, onProgress }),
        );
      } finally {
        setProgress(null);
      }
    },
    [device, jobQueue, directory],
  );

  const pickMedia = useCallback(
    async (source: PickSource, kind: InputKind, maxCount = INPUT_RULES[kind].maxCount) => {
      const controller = controllerRef.current;
      if (source === 'photos') {
        const access = await picker.requestPhotoAccess();
        setPhotoAccess(access);
        if (access !== 'granted') return null;
      }
      const request = { mediaKinds: INPUT_RULES[kind].mediaKinds, maxCount };
      let files: ExternalFile[] = [];
      try {
        files = await (source === 'photos' ? picker.pickFromPhotos(request) : picker.pickFromFiles(request));
        return files.length > 0 ? await importFiles(files, kind, maxCount, controller) : null;
      } catch (error) {
        if (controller.signal.aborted) return null;
        throw toAppError(error, 'file-unreadable');
      } finally {
        await picker.discardCopies(files);
      }
    },
    [picker, importFiles],
  );

  return { photoAccess, progress, pickMedia, importFiles, discardImports };
}
