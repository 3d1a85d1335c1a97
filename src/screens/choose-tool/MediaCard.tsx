import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/Button';
import { ScrollRow } from '@/components/ui/ChipGroup';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { FORMAT_TRAITS } from '@/domain/fileFormats';
import { sumByteCounts } from '@/domain/lists';
import type { MediaInput } from '@/domain/media';
import { useFormatters } from '@/hooks/useFormatters';
import { colors } from '@/theme/tokens';

const THUMBNAIL_STYLE = { width: 72, height: 72, borderRadius: 12, backgroundColor: colors.highlight };

/** Shows the media that the listed tools will open. */
export function MediaCard({ inputs, onChange }: { inputs: MediaInput[]; onChange(): void }): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const { formatDimensions, formatDuration, formatFileSize } = useFormatters();
  const singleInput = inputs.length === 1 ? inputs[0] : undefined;
  const properties = [
    [...new Set(inputs.map((input) => FORMAT_TRAITS[input.format].label))].join(', '),
    singleInput &&
      (singleInput.kind === 'video' ? formatDuration(singleInput.durationMs) : formatDimensions(singleInput)),
    formatFileSize(sumByteCounts(inputs)),
  ];
  const thumbnails = inputs.map((input) => (
    <Thumbnail key={input.id} source={{ uri: input.thumbnailUri }} style={THUMBNAIL_STYLE} />
  ));

  return (
    <View testID="chosen-media" className="gap-2 overflow-hidden rounded-2xl bg-surface p-3">
      {!singleInput && <ScrollRow>{thumbnails}</ScrollRow>}
      <View className="flex-row items-center gap-3">
        {singleInput && thumbnails}
        <View className="flex-1 gap-0.5">
          <AppText variant="strong" numberOfLines={1} ellipsizeMode="middle">
            {singleInput?.name ?? t('common:photoCount', { count: inputs.length })}
          </AppText>
          <AppText variant="caption" color={colors.muted}>
            {properties.filter(Boolean).join(' · ')}
          </AppText>
        </View>
        <TextButton label={t('chooser.change')} testID="change-media" onPress={onChange} />
      </View>
    </View>
  );
}
