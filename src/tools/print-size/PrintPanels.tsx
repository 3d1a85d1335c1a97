import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { placeRect, resizeRect, type CropConstraints } from '@/components/crop/cropRect';
import { FieldColumns } from '@/components/crop/FieldColumns';
import { NudgeButtons } from '@/components/tool/NudgeButtons';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Note } from '@/components/ui/Notice';
import { NumberField } from '@/components/ui/NumberField';
import { RatioPicker } from '@/components/ui/RatioPicker';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { scaleSize, type Point, type Rect, type Size } from '@/domain/geometry';
import { useImageInput } from '@/hooks/useToolInputs';

import {
  DPI_RULE,
  findPreset,
  fromMillimeters,
  getPresetSizeMm,
  isLandscape,
  LENGTH_RULES,
  LENGTH_UNITS,
  orientSize,
  PRINT_PRESETS,
  toMillimeters,
  type LengthUnit,
} from './printSizes';

/** `width` and `height` are in millimeters, whatever `unit` is shown. A refused value is null. */
export interface PrintFields {
  width: number | null;
  height: number | null;
  unit: LengthUnit;
  dpi: number | null;
}

type FieldsChangeHandler = (change: Partial<PrintFields>) => void;

export function PresetPanel({
  sizeMm,
  onChange,
}: {
  sizeMm: Size | null;
  onChange: FieldsChangeHandler;
}): ReactElement {
  const { t } = useTranslation('transform');
  const input = useImageInput();
  const presetOptions = PRINT_PRESETS.map((preset) => ({
    value: preset,
    ratio: preset.width / preset.height,
    label: `${preset.width} × ${preset.height} ${t(`print.units.${preset.unit}`)}`,
    caption: t(`print.kinds.${preset.kind}`),
    testID: `print-${preset.id}`,
  }));
  return (
    <>
      <RatioPicker
        options={presetOptions}
        value={sizeMm && (findPreset(sizeMm) ?? null)}
        onChange={(preset) => onChange({ ...getPresetSizeMm(preset, input), unit: preset.unit })}
      />
      <SegmentedControl
        label={t('print.orientation')}
        options={[
          {
            value: false,
            label: t('print.portrait'),
            icon: 'tablet-portrait-outline',
            testID: 'orientation-portrait',
          },
          {
            value: true,
            label: t('print.landscape'),
            icon: 'tablet-landscape-outline',
            testID: 'orientation-landscape',
          },
        ]}
        value={sizeMm && sizeMm.width !== sizeMm.height ? isLandscape(sizeMm) : null}
        onChange={(toLandscape) => sizeMm && onChange(orientSize(sizeMm, toLandscape))}
      />
    </>
  );
}

export function CustomPanel({
  fields,
  onChange,
}: {
  fields: PrintFields;
  onChange: FieldsChangeHandler;
}): ReactElement {
  const { t } = useTranslation('transform');
  const { unit } = fields;
  return (
    <>
      <SegmentedControl
        label={t('print.unit')}
        options={LENGTH_UNITS.map((value) => ({
          value,
          label: t(`print.units.${value}`),
          testID: `unit-${value}`,
        }))}
        value={unit}
        onChange={(nextUnit) => onChange({ unit: nextUnit })}
      />
      <Card>
        <FieldColumns key={unit}>
          {(['width', 'height'] as const).map((side) => (
            <NumberField
              key={side}
              label={t(`fields.${side}`)}
              unit={t(`print.units.${unit}`)}
              testID={`print-${side}`}
              value={fields[side] && fromMillimeters(fields[side], unit)}
              onChange={(length) => onChange({ [side]: length && toMillimeters(length, unit) })}
              {...LENGTH_RULES[unit]}
            />
          ))}
        </FieldColumns>
        <NumberField
          label={t('print.resolution')}
          unit="DPI"
          testID="print-dpi"
          value={fields.dpi}
          onChange={(dpi) => onChange({ dpi })}
          {...DPI_RULE}
        />
      </Card>
    </>
  );
}

/** One press moves the frame by this fraction of its size. */
const MOVE_FRACTION = 0.05;

const SCALE_BUTTONS = [
  { id: 'shrink', icon: 'contract', scale: 0.9 },
  { id: 'enlarge', icon: 'expand', scale: 1 / 0.9 },
] as const;

interface PositionPanelProps {
  rect: Rect;
  constraints: CropConstraints;
  onChange(rect: Rect): void;
}

/** The alternative to dragging the frame. */
export function PositionPanel({ rect, constraints, onChange }: PositionPanelProps): ReactElement {
  const { t } = useTranslation('transform');

  function moveFrame({ x, y }: Point): void {
    const step = scaleSize(rect, MOVE_FRACTION);
    const origin = { x: rect.x + x * step.width, y: rect.y + y * step.height };
    onChange(placeRect(origin, rect, constraints.bounds));
  }

  return (
    <View className="min-h-[140px] justify-center gap-4">
      <View className="flex-row justify-between">
        <NudgeButtons onNudge={moveFrame} />
        {SCALE_BUTTONS.map(({ id, icon, scale }) => (
          <IconButton
            key={id}
            icon={icon}
            label={t(`print.frame.${id}`)}
            testID={`frame-${id}`}
            onPress={() => onChange(resizeRect(rect, { x: 0, y: 0 }, scaleSize(rect, scale), constraints))}
          />
        ))}
      </View>
      <Note message={t('print.positionHint')} />
    </View>
  );
}
