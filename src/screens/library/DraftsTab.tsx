import { router } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { SwipeToDeleteRow } from '@/components/library/SwipeToDeleteRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { StatusView } from '@/components/ui/StatusView';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { sumByteCounts } from '@/domain/lists';
import { resolveRelativePath } from '@/domain/uris';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormatters } from '@/hooks/useFormatters';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useDevice, useServices } from '@/providers/ServicesProvider';
import { deleteDraft, listDraftSummaries, type DraftSummary } from '@/services/drafts/drafts';
import type { Draft } from '@/stores/draftRepository';
import { colors } from '@/theme/tokens';

import { InvalidRow, ListPlaceholder, StorageCard } from './ListStates';

const THUMBNAIL_SIDE_DP = 72;
const DATE_FORMAT = { month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' } as const;

function openCollage(draft?: string): void {
  router.push({ pathname: '/tool/[toolId]', params: { toolId: 'collage', draft } });
}

function DraftDetails({ draft, summary }: { draft: Draft; summary: DraftSummary }): ReactElement {
  const { t, i18n } = useTranslation(['collage', 'common']);
  const { formatFileSize } = useFormatters();
  const { files } = useDevice();
  const { thumbnailPath, texts, layoutId, cells } = draft.content;
  return (
    <>
      <View
        className="overflow-hidden rounded-xl bg-highlight"
        style={{ width: THUMBNAIL_SIDE_DP, height: THUMBNAIL_SIDE_DP }}
      >
        <Thumbnail
          testID="draft-thumbnail"
          source={{ uri: resolveRelativePath(files.documentDirectory, thumbnailPath) }}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View className="flex-1 gap-0.5">
        <AppText variant="strong" numberOfLines={1}>
          {texts[0]?.text.replace(/\s+/g, ' ') ?? t(`layouts.${layoutId}`)}
        </AppText>
        {summary.missingPhotoCount > 0 ? (
          <AppText variant="caption" color={colors.warning}>
            {t('photos.missing', { count: summary.missingPhotoCount })}
          </AppText>
        ) : (
          <AppText variant="caption" color={colors.secondary}>
            {`${t('common:photoCount', { count: cells.length })} · ${formatFileSize(summary.byteCount)}`}
          </AppText>
        )}
        <AppText variant="caption" color={colors.muted}>
          {new Date(draft.updatedAt).toLocaleString(i18n.language, DATE_FORMAT)}
        </AppText>
      </View>
    </>
  );
}

export function DraftsTab(): ReactElement {
  const { t } = useTranslation('collage');
  const services = useServices();
  const { showSuccess, showFailure } = useFeedback();
  const { value: summaries, error } = useStoredValue(
    services.draftRepository,
    useCallback(() => listDraftSummaries(services), [services]),
  );

  function renderRow({ item }: { item: DraftSummary }): ReactElement {
    const deleteRow = (): void =>
      void deleteDraft(services, item.id).then(() => showSuccess(t('drafts.deleted')), showFailure);
    if (!item.value) return <InvalidRow rowId={item.id} onDelete={deleteRow} />;
    return (
      <SwipeToDeleteRow
        rowId={item.id}
        testID="draft-row"
        onPress={() => openCollage(item.id)}
        onDelete={deleteRow}
      >
        <DraftDetails draft={item.value} summary={item} />
      </SwipeToDeleteRow>
    );
  }

  if (!summaries) return <ListPlaceholder hasFailed={error !== null} />;
  if (summaries.length === 0) {
    return (
      <StatusView
        testID="drafts-empty"
        icon="grid-outline"
        title={t('drafts.emptyTitle')}
        message={t('drafts.emptyMessage')}
      >
        <Button icon="add" label={t('drafts.create')} testID="create-collage" onPress={() => openCollage()} />
      </StatusView>
    );
  }

  const byteCount = sumByteCounts(summaries);
  return (
    <FlatList
      data={summaries}
      keyExtractor={({ id }) => id}
      renderItem={renderRow}
      contentContainerClassName="gap-2 px-4 pb-6"
      ListHeaderComponent={
        <StorageCard
          countLabel={t('drafts.count', { count: summaries.length })}
          byteCount={byteCount}
          caption={t('drafts.storageNote')}
        />
      }
    />
  );
}
