import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ScrollRow } from '@/components/ui/ChipGroup';
import { Icon } from '@/components/ui/Icon';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { Touchable } from '@/components/ui/Touchable';
import type { MediaInput } from '@/domain/media';
import { useFormatters } from '@/hooks/useFormatters';
import type { Job } from '@/hooks/useJob';
import { useAccent } from '@/hooks/useSetting';
import { useToolSession } from '@/providers/ToolSession';
import { colors } from '@/theme/tokens';

/** The photos of a batch, each with its own progress and result. A tap shows one in the preview. */
export function BatchStrip({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const accent = useAccent();
  const { jobState, selectedIndex, selectIndex } = useToolSession();

  function renderItem(input: MediaInput, index: number): ReactElement {
    const item = job.items[index];
    const isRunning = job.status === 'processing' && index === job.items.length;
    const statusColor = item?.error ? colors.error : colors.success;
    const caption = item?.error ? t('job.itemFailed') : formatFileSize((item?.outputs[0] ?? input).byteCount);
    return (
      <Touchable
        key={input.id}
        role="radio"
        aria-checked={index === selectedIndex}
        aria-label={`${input.name}, ${caption}`}
        testID={`batch-item-${index}`}
        onPress={() => selectIndex(index)}
        className="items-center gap-0.5"
      >
        <View
          className="h-14 w-14 rounded-[14px] border-2 p-0.5"
          style={{ borderColor: index === selectedIndex ? accent : colors.background }}
        >
          <View className="flex-1 items-center justify-center overflow-hidden rounded-[10px] bg-highlight">
            <Thumbnail
              source={{ uri: input.thumbnailUri }}
              style={[StyleSheet.absoluteFill, isRunning && { opacity: 0.4 }]}
            />
            {isRunning && <ActivityIndicator color={colors.primary} />}
          </View>
          {item && (
            <View
              className="absolute -bottom-0.5 -right-0.5 h-[18px] w-[18px] items-center justify-center rounded-full"
              style={{ backgroundColor: statusColor }}
            >
              <Icon name={item.error ? 'alert' : 'checkmark'} size={13} color={colors.inverse} />
            </View>
          )}
        </View>
        <AppText variant="tab" color={item ? statusColor : colors.muted} isTabular>
          {caption}
        </AppText>
      </Touchable>
    );
  }

  return <ScrollRow>{jobState.inputs.map(renderItem)}</ScrollRow>;
}
