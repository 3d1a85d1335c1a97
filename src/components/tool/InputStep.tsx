import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Note } from '@/components/ui/Notice';
import { StatusView } from '@/components/ui/StatusView';
import type { AppError } from '@/domain/errors';
import { FORMAT_TRAITS, IMAGE_FORMATS, VIDEO_FORMATS } from '@/domain/fileFormats';
import { getFormatErrorCode, type InputKind } from '@/domain/inputRules';
import { useFormatters } from '@/hooks/useFormatters';
import type { MediaImport, PickSource } from '@/hooks/useMediaImport';
import { useDevice } from '@/providers/ServicesProvider';
import { colors } from '@/theme/tokens';

function AcceptedFormats({ kind }: { kind: InputKind }): ReactElement {
  const formats = [...IMAGE_FORMATS, ...VIDEO_FORMATS].filter(
    (format) => getFormatErrorCode(kind, format, 1) === null,
  );
  return (
    <View className="max-w-[260px] flex-row flex-wrap justify-center gap-1.5">
      {formats.map((format) => (
        <View key={format} className="min-w-12 items-center rounded-lg bg-surface px-2.5 py-1">
          <AppText variant="chip" color={colors.secondary}>
            {FORMAT_TRAITS[format].label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

interface InputStepProps {
  introduction: { icon: IconName; color: string; title: string; message: string };
  kind: InputKind;
  mediaImport: MediaImport;
  /** A picker is open, or its files are being imported. */
  isPicking: boolean;
  error: AppError | null;
  onPick(source: PickSource): void;
}

/** What a screen shows before it has input: the introduction, or the loading, error or denied state. */
export function InputStep({
  introduction,
  kind,
  mediaImport,
  isPicking,
  error,
  onPick,
}: InputStepProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useDevice();
  const { formatError } = useFormatters();
  const { progress, photoAccess } = mediaImport;
  const isDenied = photoAccess === 'denied';

  if (progress) {
    const { importedCount, totalCount } = progress;
    const title =
      totalCount > 1
        ? t('input.openingCount', { position: importedCount + 1, total: totalCount })
        : t('input.opening');
    return (
      <>
        <StatusView
          testID="import-progress"
          color={introduction.color}
          title={title}
          message={t('input.openingHint')}
        />
        <View className="p-4">
          <Button
            variant="secondary"
            icon="close"
            label={t('actions.cancel')}
            testID="cancel-import"
            onPress={mediaImport.discardImports}
          />
        </View>
      </>
    );
  }

  function renderStatus(): ReactElement {
    if (error)
      return (
        <StatusView
          testID="error-message"
          icon="alert-circle-outline"
          color={colors.error}
          {...formatError(error)}
        />
      );
    if (isDenied) {
      return (
        <StatusView
          testID="photo-access-denied"
          icon="lock-closed-outline"
          color={colors.warning}
          title={t('input.deniedTitle')}
          message={t('input.deniedMessage')}
        />
      );
    }
    return (
      <StatusView {...introduction}>
        <AcceptedFormats kind={kind} />
      </StatusView>
    );
  }

  return (
    <>
      {renderStatus()}
      <View className="gap-2.5 px-4 pb-4">
        {isDenied ? (
          <Button
            icon="settings-outline"
            label={t('actions.openSettings')}
            testID="open-settings"
            onPress={() => void system.openSettings()}
          />
        ) : (
          <Button
            icon="images-outline"
            label={t('input.fromPhotos')}
            testID="pick-photos"
            isLoading={isPicking}
            disabled={isPicking}
            onPress={() => onPick('photos')}
          />
        )}
        <Button
          variant="secondary"
          icon="folder-outline"
          label={t('input.fromFiles')}
          testID="pick-files"
          disabled={isPicking}
          onPress={() => onPick('files')}
        />
        <View className="items-center pt-1">
          <Note tone="private" message={t('input.privacyNote')} />
        </View>
      </View>
    </>
  );
}
