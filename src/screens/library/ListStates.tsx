import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { SwipeToDeleteRow } from '@/components/library/SwipeToDeleteRow';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/Icon';
import { StatusView } from '@/components/ui/StatusView';
import { useFormatters } from '@/hooks/useFormatters';
import { useAccent } from '@/hooks/useSetting';
import { colors } from '@/theme/tokens';

/** Stands in for stored data while it loads, or after that failed. */
export function ListPlaceholder({ hasFailed }: { hasFailed: boolean }): ReactElement {
  const { t } = useTranslation('library');
  if (!hasFailed) return <ActivityIndicator color={colors.muted} style={{ flex: 1 }} />;
  return (
    <StatusView
      testID="error-message"
      icon="alert-circle-outline"
      color={colors.error}
      title={t('loadFailed.title')}
      message={t('loadFailed.message')}
    />
  );
}

export function RowText({ title, caption }: { title: string; caption: string }): ReactElement {
  return (
    <View className="flex-1 gap-0.5">
      <AppText variant="strong" numberOfLines={2}>
        {title}
      </AppText>
      <AppText variant="caption" color={colors.muted}>
        {caption}
      </AppText>
    </View>
  );
}

/** Heads a list with the disk use of its items. */
export function StorageCard({
  countLabel,
  byteCount,
  caption,
}: {
  countLabel: string;
  byteCount: number;
  caption: string;
}): ReactElement {
  const { formatFileSize } = useFormatters();
  return (
    <View
      testID="storage-total"
      accessible
      className="mb-2 flex-row items-center gap-3 rounded-2xl bg-surface p-3.5"
    >
      <IconTile name="phone-portrait-outline" size={40} color={useAccent()} />
      <RowText title={`${countLabel} · ${formatFileSize(byteCount)}`} caption={caption} />
    </View>
  );
}

/** A row that failed validation. Only the user deletes it. */
export function InvalidRow({ rowId, onDelete }: { rowId: string; onDelete(): void }): ReactElement {
  const { t } = useTranslation('library');
  return (
    <SwipeToDeleteRow rowId={rowId} testID="invalid-row" onDelete={onDelete}>
      <IconTile name="help" size={44} color={colors.warning} />
      <RowText title={t('unreadable.title')} caption={t('unreadable.message')} />
    </SwipeToDeleteRow>
  );
}
