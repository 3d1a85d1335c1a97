import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { FORMAT_TRAITS } from '@/domain/fileFormats';
import { sumByteCounts } from '@/domain/lists';
import type { JobItem } from '@/domain/outputs';
import { useFormatters } from '@/hooks/useFormatters';
import { colors } from '@/theme/tokens';

import type { RemovalDetails } from './removeMetadata';

/** The number of tags removed from all `items`, and the files that resulted. */
export function RemovalSummary({ items }: { items: JobItem<RemovalDetails>[] }): ReactElement {
  const { t } = useTranslation(['metadata', 'common']);
  const { formatDimensions, formatFileSize } = useFormatters();
  const outputs = items.flatMap((item) => item.outputs);
  const failedCount = items.length - outputs.length;
  const removedCount = outputs.reduce((sum, { details }) => sum + (details?.removedTagCount ?? 0), 0);
  const singleOutput = items.length === 1 ? outputs[0] : undefined;
  const descriptionParts = [
    outputs.every(({ details }) => !details?.isReencoded) && t('remove.sameQuality'),
    singleOutput
      ? FORMAT_TRAITS[singleOutput.format].label
      : t('common:photoCount', { count: outputs.length }),
    singleOutput?.size && formatDimensions(singleOutput.size),
    formatFileSize(sumByteCounts(outputs)),
    failedCount > 0 && t('common:job.failedCount', { count: failedCount }),
  ];

  return (
    <View
      testID="output-summary"
      accessible
      aria-live="polite"
      className="min-h-12 flex-row items-center gap-2.5"
    >
      <Icon name="checkmark-circle" size={30} color={colors.success} />
      <View className="flex-1 gap-0.5">
        <AppText variant="section">
          {removedCount > 0 ? t('remove.removedCount', { count: removedCount }) : t('remove.nothingRemoved')}
        </AppText>
        <AppText variant="caption" color={colors.muted} isTabular>
          {descriptionParts.filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </View>
  );
}
