import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardRow } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { useDevice } from '@/providers/ServicesProvider';
import { colors } from '@/theme/tokens';

/** For a file without tags. It mentions the location only when the picker cannot have redacted one. */
export function NothingFoundRow({ isLocationRedacted }: { isLocationRedacted: boolean }): ReactElement {
  const { t } = useTranslation('metadata');
  const mayBeRedacted = useDevice().picker.redactsLocation || isLocationRedacted;
  return (
    <CardRow
      testID="nothing-found"
      leading={<IconTile name="search" color={colors.success} />}
      label={t('nothingFound')}
      caption={mayBeRedacted ? undefined : t('location.absent')}
    />
  );
}
