import { router } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SwipeToDeleteRow } from '@/components/library/SwipeToDeleteRow';
import { AppText } from '@/components/ui/AppText';
import { Icon, IconTile } from '@/components/ui/Icon';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { useFormatters } from '@/hooks/useFormatters';
import { useDevice } from '@/providers/ServicesProvider';
import type { OutputRecord } from '@/stores/outputRepository';
import { colors, sectionColors } from '@/theme/tokens';
import { findTool } from '@/tools/catalog';

import { getRecordFile, readRecordFileStatus, type RecordFileStatus } from './recordFiles';

const THUMBNAIL_SIZE = 56;
const THUMBNAIL_STYLE = {
  width: THUMBNAIL_SIZE,
  height: THUMBNAIL_SIZE,
  borderRadius: 12,
  backgroundColor: colors.highlight,
};

function RecordThumbnail({
  record,
  status,
}: {
  record: OutputRecord;
  status: RecordFileStatus | null;
}): ReactElement {
  if (!status) return <View style={THUMBNAIL_STYLE} />;
  if (status.isMissing)
    return <IconTile name="alert-circle-outline" size={THUMBNAIL_SIZE} color={colors.warning} />;
  if (!status.thumbnailUri) {
    const tool = findTool(record.toolId);
    return (
      <IconTile
        name={tool?.icon ?? 'document-outline'}
        size={THUMBNAIL_SIZE}
        color={tool && sectionColors[tool.section]}
      />
    );
  }
  return (
    <View>
      <Thumbnail source={{ uri: status.thumbnailUri }} recyclingKey={record.id} style={THUMBNAIL_STYLE} />
      {record.outputMime.startsWith('video/') && (
        <View className="absolute bottom-1 left-1 h-5 w-5 items-center justify-center rounded-full bg-scrim">
          <Icon name="play" size={11} />
        </View>
      )}
    </View>
  );
}

export function OutputRow({ record, onDelete }: { record: OutputRecord; onDelete(): void }): ReactElement {
  const { t, i18n } = useTranslation(['library', 'tools']);
  const { formatFileSize } = useFormatters();
  const { files } = useDevice();
  const { value } = useAsyncResult(
    useCallback(
      async () => ({ recordId: record.id, ...(await readRecordFileStatus(files, record)) }),
      [files, record],
    ),
  );
  // A recycled row still holds the status of its previous record.
  const status = value?.recordId === record.id ? value : null;
  const time = new Date(record.createdAt).toLocaleTimeString(i18n.language, {
    hour: 'numeric',
    minute: '2-digit',
  });

  return (
    <SwipeToDeleteRow
      rowId={record.id}
      testID="output-row"
      hidesTrashButton
      onPress={() => router.navigate({ pathname: '/output/[recordId]', params: { recordId: record.id } })}
      onDelete={onDelete}
    >
      <RecordThumbnail record={record} status={status} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <AppText variant="strong" numberOfLines={1} ellipsizeMode="middle" className="flex-1">
            {getRecordFile(files, record).name}
          </AppText>
          <AppText variant="strong" isTabular>
            {formatFileSize(record.bytes)}
          </AppText>
        </View>
        <View className="flex-row gap-2">
          <AppText variant="caption" color={colors.muted} className="flex-1">
            {`${t(`tools:${record.toolId}.name`)} · ${time}`}
          </AppText>
          {(status?.isMissing || record.savedToPhotos) && (
            <AppText
              variant="caption"
              color={status?.isMissing ? colors.warning : colors.success}
              className="max-w-[50%] text-right"
            >
              {t(status?.isMissing ? 'outputs.missing' : 'outputs.inPhotos')}
            </AppText>
          )}
        </View>
      </View>
    </SwipeToDeleteRow>
  );
}
