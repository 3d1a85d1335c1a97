import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { ModalProps } from '@/components/ui/AppModal';
import { AppText } from '@/components/ui/AppText';
import { ActionSheet, type SheetAction } from '@/components/ui/BottomSheet';
import type { ImageInput } from '@/domain/media';
import { useFeedback } from '@/hooks/useFeedback';
import { useMediaImport, type PickSource } from '@/hooks/useMediaImport';
import { useDevice } from '@/providers/ServicesProvider';
import { colors } from '@/theme/tokens';

interface ImagePickerSheetProps extends ModalProps {
  title: string;
  maxCount: number;
  onPicked(images: ImageInput[]): void;
}

/** Picks further photos inside an editor. It owns their files, so keep it mounted for as long as they are used. */
export function ImagePickerSheet({ maxCount, onPicked, ...sheetProps }: ImagePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useDevice();
  const { showFailure } = useFeedback();
  const { pickMedia, photoAccess, progress } = useMediaImport();

  async function pickImages(source: PickSource): Promise<void> {
    try {
      const result = await pickMedia(source, 'images', maxCount);
      if (!result) return;
      onPicked(result.inputs.filter((input) => input.kind === 'image'));
      if (result.rejectedFiles[0]) showFailure(result.rejectedFiles[0].error);
    } catch (error) {
      showFailure(error);
    }
  }

  const photosAction: SheetAction =
    photoAccess === 'denied'
      ? {
          label: t('input.deniedTitle'),
          icon: 'lock-closed-outline',
          onPress: () => void system.openSettings(),
        }
      : {
          label: t('input.fromPhotos'),
          icon: 'images-outline',
          testID: 'add-from-photos',
          onPress: () => pickImages('photos'),
        };
  const filesAction: SheetAction = {
    label: t('input.fromFiles'),
    icon: 'folder-outline',
    testID: 'add-from-files',
    onPress: () => pickImages('files'),
  };

  return (
    <>
      {progress && (
        <View className="flex-row items-center justify-center gap-2 py-2">
          <ActivityIndicator color={colors.muted} />
          <AppText variant="chip" color={colors.secondary}>
            {t('input.opening')}
          </AppText>
        </View>
      )}
      <ActionSheet actions={[photosAction, filesAction]} {...sheetProps} />
    </>
  );
}
