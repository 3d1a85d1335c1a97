import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Note } from '@/components/ui/Notice';
import { colors } from '@/theme/tokens';

/** Stands in the preview's place while its image loads, or after that failed. */
export function PreviewPlaceholder({ hasFailed }: { hasFailed?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View testID="preview-placeholder" className="flex-1 items-center justify-center p-4">
      {hasFailed ? (
        <Note tone="warning" message={t('preview.unavailable')} />
      ) : (
        <ActivityIndicator color={colors.muted} />
      )}
    </View>
  );
}
