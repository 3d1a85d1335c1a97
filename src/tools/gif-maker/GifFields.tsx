import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ToggleRow } from '@/components/ui/Card';
import { SliderField } from '@/components/ui/SliderField';
import { ValueRow } from '@/components/video/ValueRow';
import type { Size } from '@/domain/geometry';
import { MAX_GIF_FRAME_RATE, MIN_GIF_FRAME_RATE } from '@/domain/gif/timing';

import { getWidthRange } from './gifSize';

export const DEFAULT_FRAME_RATE = 10;

interface FieldProps<Value> {
  value: Value;
  onChange(value: Value): void;
}

export function FrameRateField(fieldProps: FieldProps<number>): ReactElement {
  const { t } = useTranslation('gif');
  return (
    <SliderField
      label={t('maker.frameRate')}
      testID="frame-rate-input"
      minimum={MIN_GIF_FRAME_RATE}
      maximum={MAX_GIF_FRAME_RATE}
      {...fieldProps}
    />
  );
}

export function LoopField(fieldProps: FieldProps<boolean>): ReactElement {
  const { t } = useTranslation('gif');
  return <ToggleRow label={t('maker.loop')} testID="loop" {...fieldProps} />;
}

export function WidthField({
  sourceSize,
  ...fieldProps
}: FieldProps<number> & { sourceSize: Size }): ReactElement {
  const { t } = useTranslation(['gif', 'common']);
  const range = getWidthRange(sourceSize);
  const unit = t('common:units.px');
  if (range.minimum === range.maximum) {
    return <ValueRow label={t('maker.width')} testID="fixed-width" value={`${fieldProps.value} ${unit}`} />;
  }
  return <SliderField label={t('maker.width')} unit={unit} testID="width-input" {...range} {...fieldProps} />;
}
