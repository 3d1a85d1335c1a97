import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExportBar } from '@/components/tool/ExportBar';
import { AppText } from '@/components/ui/AppText';
import { Button, IconButton } from '@/components/ui/Button';
import { Screen, StackHeader } from '@/components/ui/Screen';
import { StatusView } from '@/components/ui/StatusView';
import { FORMAT_TRAITS, isMediaFormat } from '@/domain/fileFormats';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { useDelivery } from '@/hooks/useExport';
import { useFormatters } from '@/hooks/useFormatters';
import { navigateBack, useToolNavigation } from '@/hooks/useToolNavigation';
import { useServices } from '@/providers/ServicesProvider';
import { deliverFiles } from '@/services/exportOutputs';
import type { OutputRecord } from '@/stores/outputRepository';
import { colors } from '@/theme/tokens';

import { DeleteDialog } from './DeleteDialog';
import { ListPlaceholder } from './ListStates';
import { findRecordFormat, getRecordFile, readRecordFileStatus, type RecordFileStatus } from './recordFiles';
import { RecordPreview } from './RecordPreview';
import { useRecordDeletion } from './useRecordDeletion';

function RecordSummary({ record }: { record: OutputRecord }): ReactElement {
  const { t } = useTranslation('library');
  const { formatFileSize, formatDimensions, formatDuration } = useFormatters();
  const { widthPx: width, heightPx: height, durationMs, inputName } = record;
  const format = findRecordFormat(record);
  const properties = [
    format && FORMAT_TRAITS[format].label,
    width && height && formatDimensions({ width, height }),
    durationMs && formatDuration(durationMs),
  ];
  return (
    <View testID="record-summary" accessible className="gap-0.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText variant="result">{formatFileSize(record.bytes)}</AppText>
        <AppText variant="chip" color={colors.secondary}>
          {properties.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {inputName !== '' && (
        <AppText variant="caption" color={colors.muted} numberOfLines={1} ellipsizeMode="middle">
          {t('detail.source', { name: inputName })}
        </AppText>
      )}
    </View>
  );
}

function RecordContent({
  record,
  thumbnailUri,
}: {
  record: OutputRecord;
  thumbnailUri: string | null;
}): ReactElement {
  const { t } = useTranslation();
  const { device, outputRepository } = useServices();
  const { openToolChooser } = useToolNavigation();
  // Local, so that a copy that the user has since deleted from Photos can be saved again.
  const [isSavedToPhotos, setIsSavedToPhotos] = useState(false);
  const file = getRecordFile(device.files, record);
  const format = findRecordFormat(record);
  const isMedia = format !== undefined && isMediaFormat(format);

  const delivery = useDelivery(async (destination) => {
    const isDelivered = await deliverFiles(device, [file], destination);
    if (destination === 'photos') {
      setIsSavedToPhotos(true);
      await outputRepository.markSavedToPhotos(record.id);
    }
    return isDelivered;
  });

  return (
    <>
      <View className="mx-4 flex-1 overflow-hidden rounded-2xl bg-surface">
        <RecordPreview record={record} thumbnailUri={thumbnailUri} />
      </View>
      <View className="gap-3 px-4 py-3">
        <RecordSummary record={record} />
        {isMedia && (
          <Button
            variant="secondary"
            icon="arrow-redo-outline"
            label={t('menu.continue')}
            testID="continue-in-tool"
            onPress={() => openToolChooser([file])}
          />
        )}
      </View>
      <View className="border-t border-divider px-4 py-3">
        <ExportBar controls={{ ...delivery, isSavedToPhotos }} isEnabled offersPhotos={isMedia} />
      </View>
    </>
  );
}

function MissingFile({ children }: { children?: ReactElement }): ReactElement {
  const { t } = useTranslation('library');
  return (
    <StatusView
      testID="file-missing"
      icon="alert-circle-outline"
      color={colors.warning}
      title={t('detail.missingTitle')}
      message={t('detail.missingMessage')}
    >
      {children}
    </StatusView>
  );
}

function RecordDetail({ record, status }: { record: OutputRecord; status: RecordFileStatus }): ReactElement {
  const { t, i18n } = useTranslation(['library', 'common', 'tools']);
  const { device } = useServices();
  const { deleteOne } = useRecordDeletion();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteLabel = t('common:actions.delete');
  const date = new Date(record.createdAt).toLocaleString(i18n.language, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });

  function deleteAndLeave(): void {
    navigateBack();
    deleteOne(record.id);
  }

  return (
    <>
      <StackHeader
        title={getRecordFile(device.files, record).name}
        subtitle={`${t(`tools:${record.toolId}.name`)} · ${date}`}
      >
        <IconButton
          icon="trash-outline"
          label={deleteLabel}
          testID="delete-output"
          onPress={() => setIsConfirming(true)}
        />
      </StackHeader>
      {status.isMissing ? (
        <MissingFile>
          <Button
            variant="secondary"
            icon="trash-outline"
            label={deleteLabel}
            testID="delete-missing"
            onPress={deleteAndLeave}
          />
        </MissingFile>
      ) : (
        <RecordContent record={record} thumbnailUri={status.thumbnailUri} />
      )}
      <DeleteDialog
        title={t('detail.deleteTitle')}
        message={t('detail.deleteMessage')}
        confirmLabel={deleteLabel}
        onConfirm={deleteAndLeave}
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

/** One Library entry: its preview, with save, share, continue and delete. */
export function OutputScreen({ recordId }: { recordId: string }): ReactElement {
  const { t } = useTranslation();
  const { device, outputRepository } = useServices();
  const loadEntry = useCallback(async () => {
    const record = await outputRepository.getRecord(recordId);
    return record && { record, status: await readRecordFileStatus(device.files, record) };
  }, [device, outputRepository, recordId]);
  // Loaded once, so that the screen does not turn into the missing state while it leaves after a deletion.
  const { value: entry, error, isLoading } = useAsyncResult(loadEntry);

  if (entry) {
    return (
      <Screen>
        <RecordDetail {...entry} />
      </Screen>
    );
  }
  return (
    <Screen>
      <StackHeader title={t('tabs.library')} />
      {isLoading || error ? <ListPlaceholder hasFailed={error !== null} /> : <MissingFile />}
    </Screen>
  );
}
