import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { NumberField } from '@/components/ui/NumberField';
import { BYTES_PER_KB, BYTES_PER_MB } from '@/domain/limits';
import { MAX_TARGET_KB } from '@/domain/presets';
import { useFormatters } from '@/hooks/useFormatters';
import { useImageInput, useImageInputs } from '@/hooks/useToolInputs';

import { isTargetAccepted, listCommonTargets } from './targetRules';

interface TargetFieldProps {
  /** In KB. */
  value: number | null;
  onChange(targetKb: number | null): void;
}

/** The typed target with its validation, and common targets as chips. */
export function TargetField({ value, onChange }: TargetFieldProps): ReactElement {
  const { t } = useTranslation(['compress', 'common']);
  const { formatFileSize, formatNumber } = useFormatters();
  const inputs = useImageInputs();
  const input = useImageInput();
  const isRefused = value !== null && !isTargetAccepted(inputs, value);

  function formatTarget(targetKb: number): string {
    const megabytes = (targetKb * BYTES_PER_KB) / BYTES_PER_MB;
    return megabytes < 1
      ? t('common:units.kilobytes', { value: formatNumber(targetKb) })
      : t('common:units.megabytes', { value: formatNumber(megabytes) });
  }

  const options = listCommonTargets(inputs).map((targetKb) => ({
    value: targetKb,
    label: formatTarget(targetKb),
    testID: `target-${targetKb}-kb`,
  }));

  return (
    <>
      <Card>
        <NumberField
          label={t(inputs.length > 1 ? 'target.fitEachUnder' : 'target.fitUnder')}
          unit={t('common:units.kb')}
          testID="target-kb-input"
          minimum={1}
          maximum={MAX_TARGET_KB}
          value={value}
          onChange={onChange}
          error={isRefused ? t('target.notBelowInput', { size: formatFileSize(input.byteCount) }) : null}
        />
      </Card>
      {options.length > 0 && (
        <ChipGroup label={t('target.commonSizes')} options={options} value={value} onChange={onChange} />
      )}
    </>
  );
}
