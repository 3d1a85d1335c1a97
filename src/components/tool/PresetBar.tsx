import { useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ScrollRow } from '@/components/ui/ChipGroup';
import { BUILT_IN_PRESETS, parsePresetParams, type PresetParams, type PresetToolId } from '@/domain/presets';
import { useFeedback } from '@/hooks/useFeedback';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useServices } from '@/providers/ServicesProvider';

import { PresetNameSheet } from './PresetNameSheet';

interface PresetBarProps<Id extends PresetToolId> {
  toolId: Id;
  /** The tool's current options, or null while they are invalid. */
  params: PresetParams<Id> | null;
  onApply(params: PresetParams<Id>): void;
  /** The tool offers its built-in presets through controls of its own. */
  hidesBuiltIns?: boolean;
}

/** Applies and saves presets. It also applies the one that the route's `preset` parameter names. */
export function PresetBar<Id extends PresetToolId>({
  toolId,
  params,
  onApply,
  hidesBuiltIns,
}: PresetBarProps<Id>): ReactElement {
  const { t } = useTranslation();
  const { device, presetRepository } = useServices();
  const { showSuccess, showFailure } = useFeedback();
  const [isNaming, setIsNaming] = useState(false);
  const rows = useStoredValue(
    presetRepository,
    useCallback(() => presetRepository.listPresets(toolId), [presetRepository, toolId]),
  ).value;

  const presets = [
    ...BUILT_IN_PRESETS.filter((preset) => preset.toolId === toolId).map((preset) => ({
      ...preset,
      name: t(`presets.builtIn.${preset.id}`),
      isHidden: hidesBuiltIns,
    })),
    ...(rows ?? []).flatMap(({ value }) => (value ? [{ ...value, isHidden: false }] : [])),
  ].flatMap((preset) => {
    const validParams = parsePresetParams(toolId, preset.params);
    return validParams ? [{ ...preset, params: validParams }] : [];
  });

  const routePresetId = useLocalSearchParams<{ preset?: string }>().preset;
  const routeParams = presets.find((preset) => preset.id === routePresetId)?.params;
  const hasAppliedRoutePresetRef = useRef(false);
  useEffect(() => {
    if (!routeParams || hasAppliedRoutePresetRef.current) return;
    hasAppliedRoutePresetRef.current = true;
    onApply(routeParams);
  }, [routeParams, onApply]);

  function savePreset(name: string): void {
    if (!params) return;
    presetRepository
      .addPreset({ id: device.system.createUuid(), toolId, name, params, createdAt: Date.now() })
      .then(() => showSuccess(t('presets.saved')), showFailure);
  }

  // Parsing puts the keys in the schema's order.
  const currentJson = JSON.stringify(parsePresetParams(toolId, params));
  return (
    <>
      <ScrollRow>
        {presets
          .filter((preset) => !preset.isHidden)
          .map((preset) => (
            <Chip
              key={preset.id}
              label={preset.name}
              testID={`preset-${preset.id}`}
              isSelected={JSON.stringify(preset.params) === currentJson}
              onPress={() => onApply(preset.params)}
            />
          ))}
        {params && (
          <Chip icon="add" label={t('presets.add')} testID="save-preset" onPress={() => setIsNaming(true)} />
        )}
      </ScrollRow>
      <PresetNameSheet
        title={t('presets.add')}
        initialName=""
        onSubmit={savePreset}
        isVisible={isNaming}
        onClose={() => setIsNaming(false)}
      />
    </>
  );
}
