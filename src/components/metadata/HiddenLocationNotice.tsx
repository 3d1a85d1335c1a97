import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Note, Notice } from '@/components/ui/Notice';
import type { MetadataReport } from '@/domain/metadata';
import { useDevice } from '@/providers/ServicesProvider';

/** Renders only when the original file may have coordinates that `report` lacks. */
export function HiddenLocationNotice({ report }: { report: MetadataReport }): ReactElement | null {
  const { t } = useTranslation('metadata');
  const { picker } = useDevice();
  if (report.isLocationRedacted) {
    return <Notice tone="warning" testID="hidden-location" message={t('location.redacted')} />;
  }
  if (report.coordinates || !picker.redactsLocation) return null;
  return <Note testID="hidden-location" message={t('location.possiblyRedacted')} />;
}
