import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/Icon';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { Touchable } from '@/components/ui/Touchable';
import type { ToolDefinition } from '@/domain/toolDefinition';
import { colors, MAX_CONTENT_WIDTH, sectionColors } from '@/theme/tokens';

/** Fits the longest word of a tool's name at the default text size. Larger text gives fewer columns. */
const MIN_COLUMN_WIDTH = 180;

interface ToolGridProps {
  tools: ToolDefinition[];
  /** Shows each tool's `cardImage`, for a list in which every tool has one. */
  showsImages?: boolean;
  onOpen(tool: ToolDefinition): void;
}

export function ToolGrid({ tools, showsImages, onOpen }: ToolGridProps): ReactElement {
  const { t } = useTranslation('tools');
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(
    Math.min(width, MAX_CONTENT_WIDTH) / (MIN_COLUMN_WIDTH * Math.max(1, fontScale * 0.9)),
  );
  const columnCount = Math.max(showsImages && tools[0]?.cardImage ? 2 : 1, fittingCount);

  function renderCard(tool: ToolDefinition, index: number): ReactElement {
    const image = showsImages ? tool.cardImage : undefined;
    // A card that is alone in its row spans it, instead of leaving a hole.
    const isAlone = !image && index % columnCount === 0 && (columnCount === 1 || index === tools.length - 1);
    const layout = isAlone ? 'flex-row items-center gap-3' : 'gap-2.5';
    return (
      <View key={tool.id} className="p-[5px]" style={{ width: `${isAlone ? 100 : 100 / columnCount}%` }}>
        <Touchable
          testID={`tool-card-${tool.id}`}
          onPress={() => onOpen(tool)}
          className={`grow ${image ? 'gap-2 pb-1' : `rounded-2xl bg-surface p-3 ${layout}`}`}
        >
          {image ? (
            <Thumbnail source={image} style={{ width: '100%', aspectRatio: 4 / 3, borderRadius: 16 }} />
          ) : (
            <IconTile name={tool.icon} color={sectionColors[tool.section]} />
          )}
          <View className="shrink gap-0.5 px-0.5">
            <AppText variant="strong">{t(`${tool.id}.name`)}</AppText>
            <AppText variant="caption" color={colors.muted}>
              {t(`${tool.id}.summary`)}
            </AppText>
          </View>
        </Touchable>
      </View>
    );
  }

  return <View className="-m-[5px] flex-row flex-wrap">{tools.map(renderCard)}</View>;
}
