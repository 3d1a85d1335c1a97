import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { StatusView } from '@/components/ui/StatusView';
import { useSetting } from '@/hooks/useSetting';
import { useServices } from '@/providers/ServicesProvider';
import type { OutputTotals } from '@/stores/outputRepository';
import { colors } from '@/theme/tokens';

import { getDayStart, groupByDay, type OutputListItem } from './groupByDay';
import { InvalidRow, ListPlaceholder, StorageCard } from './ListStates';
import { OutputRow } from './OutputRow';
import { useOutputRows } from './useOutputRows';
import { useRecordDeletion } from './useRecordDeletion';
import { useToday } from './useToday';

function DayHeading({
  dayStartMs,
  todayStartMs,
}: {
  dayStartMs: number;
  todayStartMs: number;
}): ReactElement {
  const { t, i18n } = useTranslation('library');

  function formatDay(): string {
    if (dayStartMs === todayStartMs) return t('outputs.today');
    if (dayStartMs === getDayStart(todayStartMs, -1)) return t('outputs.yesterday');
    return new Date(dayStartMs).toLocaleDateString(i18n.language, {
      year: 'numeric',
      month: 'long',
      day: 'numeric',
    });
  }

  return (
    <AppText role="heading" variant="chip" color={colors.muted} className="px-1 pt-2">
      {formatDay()}
    </AppText>
  );
}

function OutputStorage({ totals }: { totals: OutputTotals }): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const keepsHistory = useSetting('keepHistory');
  return (
    <View className="px-4">
      <StorageCard
        countLabel={t('common:fileCount', { count: totals.recordCount })}
        byteCount={totals.byteCount}
        caption={t(keepsHistory ? 'outputs.storageNote' : 'outputs.historyOff')}
      />
    </View>
  );
}

function EmptyOutputs(): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const { settings } = useServices();
  const keepsHistory = useSetting('keepHistory');
  return (
    <StatusView
      testID="outputs-empty"
      icon="images-outline"
      title={t('outputs.empty.title')}
      message={t(keepsHistory ? 'outputs.empty.message' : 'outputs.historyOff')}
    >
      {keepsHistory ? (
        <Button
          label={t('common:home.start.title')}
          icon="add"
          testID="empty-action"
          onPress={() => router.navigate('/choose-tool')}
        />
      ) : (
        <Button
          label={t('outputs.turnOnHistory')}
          testID="empty-action"
          onPress={() => settings.setState({ keepHistory: true })}
        />
      )}
    </StatusView>
  );
}

export function OutputsTab({ totals }: { totals: OutputTotals | null }): ReactElement {
  const { value: rows, error, loadNextPage } = useOutputRows();
  const { deleteOne } = useRecordDeletion();
  const todayStartMs = useToday();
  const items = useMemo(() => rows && groupByDay(rows), [rows]);

  function renderContent(item: OutputListItem): ReactElement {
    if (item.type === 'day') return <DayHeading dayStartMs={item.dayStartMs} todayStartMs={todayStartMs} />;
    if (item.type === 'invalid')
      return <InvalidRow rowId={item.rowId} onDelete={() => deleteOne(item.rowId)} />;
    return <OutputRow record={item.record} onDelete={() => deleteOne(item.record.id)} />;
  }

  if (!items) return <ListPlaceholder hasFailed={error !== null} />;
  if (items.length === 0) return <EmptyOutputs />;
  return (
    <FlashList
      testID="output-list"
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) => <View className="px-4 pb-2">{renderContent(item)}</View>}
      ListHeaderComponent={totals && <OutputStorage totals={totals} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      // A new record must appear at the top instead of above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      indicatorStyle="white"
      contentContainerStyle={{ paddingBottom: 16 }}
    />
  );
}
