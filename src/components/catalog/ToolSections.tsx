import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip, ScrollRow } from '@/components/ui/ChipGroup';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { ToolDefinition } from '@/domain/toolDefinition';
import { SECTION_IDS, type SectionId } from '@/domain/toolIds';
import { colors, sectionColors } from '@/theme/tokens';

import { ToolGrid } from './ToolGrid';

const SECTION_ICONS: Record<SectionId, IconName> = {
  convert: 'sync',
  optimize: 'flash',
  create: 'shapes',
  smart: 'sparkles',
  effects: 'color-wand',
};

interface ToolSectionsProps {
  tools: ToolDefinition[];
  onOpen(tool: ToolDefinition): void;
}

/** Lists `tools` under their sections, and leaves out the sections that have none. */
export function ToolSections({ tools, onOpen }: ToolSectionsProps): ReactElement {
  const { t } = useTranslation(['common', 'tools']);

  function renderSection(section: SectionId): ReactElement | null {
    const shortcuts = tools.filter((tool) => tool.section === section && tool.isShortcut);
    const cardTools = tools.filter((tool) => tool.section === section && !tool.isShortcut);
    if (cardTools.length === 0) return null;
    return (
      <View key={section} testID={`section-${section}`} className="gap-3">
        <View className="flex-row items-center gap-2.5">
          <View
            className="h-7 w-7 items-center justify-center rounded-lg"
            style={{ backgroundColor: sectionColors[section] }}
          >
            <Icon name={SECTION_ICONS[section]} size={16} color={colors.inverse} />
          </View>
          <AppText role="heading" variant="section" className="flex-1">
            {t(`tools:sections.${section}`)}
          </AppText>
          <AppText variant="caption" color={colors.muted}>
            {t('home.toolCount', { count: cardTools.length })}
          </AppText>
        </View>
        {shortcuts.length > 0 && (
          <View className="-my-1">
            <ScrollRow>
              {shortcuts.map((tool) => (
                <Chip
                  key={tool.id}
                  label={t(`tools:${tool.id}.name`)}
                  testID={`tool-card-${tool.id}`}
                  onPress={() => onOpen(tool)}
                />
              ))}
            </ScrollRow>
          </View>
        )}
        <ToolGrid tools={cardTools} showsImages onOpen={onOpen} />
      </View>
    );
  }

  return <View className="gap-6">{SECTION_IDS.map(renderSection)}</View>;
}
