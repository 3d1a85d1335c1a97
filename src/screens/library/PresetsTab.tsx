import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { SwipeToDeleteRow } from '@/components/library/SwipeToDeleteRow';
import { PresetNameSheet } from '@/components/tool/PresetNameSheet';
import { IconButton } from '@/components/ui/Button';
import { AppText } from '@/components/ui/AppText';
import { Card, CardRow } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { BUILT_IN_PRESETS, type PresetToolId } from '@/domain/presets';
import { useFeedback } from '@/hooks/useFeedback';
import { useAccent } from '@/hooks/useSetting';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useServices } from '@/providers/ServicesProvider';
import type { UserPreset } from '@/stores/presetRepository';
import type { StoredRow } from '@/stores/table';
import { colors, sectionColors } from '@/theme/tokens';
import { findTool } from '@/tools/catalog';

import { InvalidRow, ListPlaceholder, RowText } from './ListStates';
import { usePresetSummary } from './usePresetSummary';

function openPreset({ id, toolId }: { id: string; toolId: PresetToolId }): void {
  router.navigate({ pathname: '/tool/[toolId]', params: { toolId, preset: id } });
}

function ToolIcon({ toolId }: { toolId: PresetToolId }): ReactElement | undefined {
  const tool = findTool(toolId);
  return tool && <IconTile name={tool.icon} size={40} color={sectionColors[tool.section]} />;
}

function UserPresetRow({ row: { id, value: preset } }: { row: StoredRow<UserPreset> }): ReactElement {
  const { t } = useTranslation('library');
  const { presetRepository } = useServices();
  const { showFailure } = useFeedback();
  const summarizePreset = usePresetSummary();
  const [isRenaming, setIsRenaming] = useState(false);
  const summary = preset && summarizePreset(preset.toolId, preset.params);
  const deletePreset = (): void => void presetRepository.deleteRow(id).catch(showFailure);

  if (!preset || !summary) return <InvalidRow rowId={id} onDelete={deletePreset} />;
  return (
    <View>
      <SwipeToDeleteRow
        rowId={id}
        testID="preset-row"
        onPress={() => openPreset(preset)}
        onDelete={deletePreset}
        trailing={
          <IconButton
            icon="create-outline"
            color={colors.muted}
            label={t('presets.rename')}
            testID="rename-preset"
            onPress={() => setIsRenaming(true)}
          />
        }
      >
        <View className="pl-1.5">
          <ToolIcon toolId={preset.toolId} />
        </View>
        <RowText title={preset.name} caption={summary} />
      </SwipeToDeleteRow>
      <PresetNameSheet
        title={t('presets.rename')}
        initialName={preset.name}
        onSubmit={(name) => void presetRepository.renamePreset(id, name).catch(showFailure)}
        isVisible={isRenaming}
        onClose={() => setIsRenaming(false)}
      />
    </View>
  );
}

export function PresetsTab(): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const accent = useAccent();
  const { presetRepository } = useServices();
  const summarizePreset = usePresetSummary();
  const { value: rows, error } = useStoredValue(presetRepository, presetRepository.listPresets);

  if (!rows) return <ListPlaceholder hasFailed={error !== null} />;
  return (
    <ScrollView
      indicatorStyle="white"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-4 px-4 pb-6"
    >
      <View className="gap-2">
        <AppText role="heading" variant="overline" color={accent} className="px-1 pt-1 uppercase">
          {t('presets.yours')}
        </AppText>
        {rows.map((row) => (
          <UserPresetRow key={row.id} row={row} />
        ))}
        {rows.length === 0 && (
          <View
            testID="presets-empty"
            className="flex-row items-center gap-3 rounded-2xl border border-dashed border-track p-4"
          >
            <IconTile name="bookmark-outline" size={40} color={accent} />
            <RowText title={t('presets.empty.title')} caption={t('presets.empty.message')} />
          </View>
        )}
      </View>
      <Card title={t('presets.builtIn')}>
        {BUILT_IN_PRESETS.map((preset) => (
          <CardRow
            key={preset.id}
            testID={`built-in-${preset.id}`}
            leading={<ToolIcon toolId={preset.toolId} />}
            label={t(`common:presets.builtIn.${preset.id}`)}
            caption={summarizePreset(preset.toolId, preset.params) ?? undefined}
            onPress={() => openPreset(preset)}
          />
        ))}
      </Card>
    </ScrollView>
  );
}
