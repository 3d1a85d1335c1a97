import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getCanvasSize, listPhotos, type Collage } from '@/domain/collage/collage';
import { createOutputBaseName } from '@/domain/fileNames';
import { limitSize } from '@/domain/geometry';
import type { EditFormat } from '@/domain/outputFormats';
import { useFeedback } from '@/hooks/useFeedback';
import { useJob, type Job } from '@/hooks/useJob';
import { useSetting } from '@/hooks/useSetting';
import { useServices } from '@/providers/ServicesProvider';
import { saveDraft } from '@/services/drafts/drafts';
import { encodeScene } from '@/services/drawing/rasterizeScene';
import { renderScene } from '@/services/encodeImage';
import type { JobContext, JobTask } from '@/services/jobTask';

import { withCollageScene } from './collageScene';

const THUMBNAIL = { sidePx: 384, quality: 85 };

/** Renders `collage` at its full size. Nothing can be exported while a cell has no photo. */
export function useCollageJob(collage: Collage, format: EditFormat): Job {
  const quality = useSetting('defaultJpgQuality');
  const task = useMemo((): JobTask | null => {
    const inputs = listPhotos(collage.cells);
    if (inputs.length < collage.cells.length) return null;
    const baseName = createOutputBaseName(inputs[0]?.name ?? '', 'collage');
    const run = (context: JobContext) =>
      withCollageScene(context, collage, getCanvasSize(collage), async (scene) => ({
        ...(await renderScene(context, scene, { format, quality })),
        baseName,
      }));
    return { start: 'auto', hidesSizeChange: true, steps: [{ inputs, run }] };
  }, [collage, format, quality]);
  return useJob(task);
}

export interface DraftSaver {
  isSaving: boolean;
  /** `collage` differs from the last saved draft, or from the collage that the editor opened with. */
  hasUnsavedChanges: boolean;
  /** The stored draft matches `collage`. */
  isSaved: boolean;
  /** Resolves to false after showing the failure. */
  save(): Promise<boolean>;
}

/** Saves `collage` under `openedDraftId`, or under one new id for as long as the editor is mounted. */
export function useDraftSaver(collage: Collage, openedDraftId: string | undefined): DraftSaver {
  const { t } = useTranslation('collage');
  const services = useServices();
  const { device } = services;
  const { showSuccess, showFailure } = useFeedback();
  const [draftId] = useState(() => openedDraftId ?? device.system.createUuid());
  const [baseline, setBaseline] = useState({ collage, isStored: openedDraftId !== undefined });
  const [isSaving, setIsSaving] = useState(false);

  function encodeThumbnail(): Promise<Uint8Array> {
    const { signal } = new AbortController();
    const size = limitSize(getCanvasSize(collage), THUMBNAIL.sidePx);
    return withCollageScene({ device, signal }, collage, size, (scene) =>
      encodeScene(device, scene, 'webp', THUMBNAIL.quality),
    );
  }

  async function save(): Promise<boolean> {
    setIsSaving(true);
    try {
      await saveDraft(services, draftId, collage, encodeThumbnail);
      setBaseline({ collage, isStored: true });
      showSuccess(t('drafts.saved'));
      return true;
    } catch (error) {
      showFailure(error);
      return false;
    } finally {
      setIsSaving(false);
    }
  }

  const hasUnsavedChanges = collage !== baseline.collage;
  return { isSaving, hasUnsavedChanges, isSaved: baseline.isStored && !hasUnsavedChanges, save };
}
