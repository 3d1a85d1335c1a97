import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ScrollRow } from '@/components/ui/ChipGroup';
import { IconTile } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { ToolDefinition } from '@/domain/toolDefinition';
import { useSetting } from '@/hooks/useSetting';
import { colors, sectionColors } from '@/theme/tokens';
import { findTool } from '@/tools/catalog';

export function RecentTools({ onOpen }: { onOpen(tool: ToolDefinition): void }): ReactElement | null {
  const { t } = useTranslation(['common', 'tools']);
  const tools = useSetting('recentToolIds').flatMap((toolId) => findTool(toolId) ?? []);
  if (tools.length === 0) return null;
  return (
    <View className="gap-3">
      <AppText role="heading" variant="section">
        {t('home.recent')}
      </AppText>
      <ScrollRow>
        {tools.map((tool) => (
          <Touchable
            key={tool.id}
            testID={`recent-tool-${tool.id}`}
            onPress={() => onOpen(tool)}
            className="min-w-16 max-w-24 items-center gap-1.5"
          >
            <IconTile name={tool.icon} size={56} color={sectionColors[tool.section]} />
            <AppText
              variant="tab"
              color={colors.secondary}
              className="text-center"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
            >
              {t(`tools:${tool.id}.name`)}
            </AppText>
          </Touchable>
        ))}
      </ScrollRow>
    </View>
  );
}
