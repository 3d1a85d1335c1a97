import type { SkImage } from '@shopify/react-native-skia';
import { useCallback, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AnalysisEmpty, AnalysisPending } from '@/components/tool/AnalysisStatus';
import { Button } from '@/components/ui/Button';
import { getImageSource } from '@/domain/media';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { useDisposal, usePreviewImage } from '@/hooks/useSkiaResources';
import { useImageInput } from '@/hooks/useToolInputs';
import { useDevice } from '@/providers/ServicesProvider';
import { detectSubject } from '@/services/subject/detectSubject';

export interface SubjectEditorProps {
  /** The reduced input. */
  photo: SkImage;
  /** Its alpha is the subject. Null when none was found, and the user marks it by hand. */
  matte: SkImage | null;
}

function disposeMatte(matte: SkImage | null): void {
  matte?.dispose();
}

/** Finds the subject of the tool's photo, then shows `Editor`. */
export function SubjectDetection({ Editor }: { Editor: ComponentType<SubjectEditorProps> }): ReactElement {
  const { t } = useTranslation('smart');
  const device = useDevice();
  const input = useImageInput();
  const [isManual, setIsManual] = useState(false);
  const preview = usePreviewImage(getImageSource(input));
  const detection = useAsyncResult(
    useCallback((signal: AbortSignal) => detectSubject(device, input, signal), [device, input]),
    disposeMatte,
  );
  useDisposal(detection.value);

  if (detection.isLoading || detection.error || !preview.value) {
    return <AnalysisPending title={t('subject.finding')} error={detection.error ?? preview.error} />;
  }
  if (detection.value || isManual) return <Editor photo={preview.value.image} matte={detection.value} />;
  return (
    <AnalysisEmpty
      icon="person-outline"
      testID="no-subject"
      title={t('subject.noneTitle')}
      message={t(
        device.subjectSegmenter.findsPeopleOnly ? 'subject.nonePeopleMessage' : 'subject.noneMessage',
      )}
    >
      <Button
        variant="secondary"
        icon="brush-outline"
        label={t('subject.markByHand')}
        testID="mark-by-hand"
        onPress={() => setIsManual(true)}
      />
    </AnalysisEmpty>
  );
}
