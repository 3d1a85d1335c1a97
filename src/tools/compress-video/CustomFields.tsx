import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { NumberField } from '@/components/ui/NumberField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { BYTES_PER_MB } from '@/domain/limits';
import { MIN_TARGET_BYTE_COUNT, MIN_VIDEO_BITRATE, VIDEO_RESOLUTIONS } from '@/domain/video/planCompression';

import { BITS_PER_KILOBIT, type CompressionForm } from './compressionForm';

const MAX_MEGABYTES = 4_000;
const MAX_KILOBITS_PER_SECOND = 50_000;
const LIMIT_KINDS = ['size', 'bitrate'] as const;
const RESOLUTION_OPTIONS = VIDEO_RESOLUTIONS.map(
  ({ shortSide }): { value: number; label: string; testID: string } => ({
    value: shortSide,
    label: `${shortSide}p`,
    testID: `resolution-${shortSide}`,
  }),
);

interface CustomFieldsProps {
  form: CompressionForm;
  onChange(changes: Partial<CompressionForm>): void;
}

export function CustomFields({ form, onChange }: CustomFieldsProps): ReactElement {
  const { t } = useTranslation(['video', 'common']);
  return (
    <>
      <SegmentedControl
        label={t('compress.limitBy')}
        options={LIMIT_KINDS.map((value) => ({
          value,
          label: t(`compress.${value}`),
          testID: `limit-${value}`,
        }))}
        value={form.limitKind}
        onChange={(limitKind) => onChange({ limitKind })}
      />
      <Card>
        {form.limitKind === 'size' ? (
          <NumberField
            key="size"
            label={t('compress.maxSize')}
            unit={t('common:units.mb')}
            testID="size-input"
            minimum={MIN_TARGET_BYTE_COUNT / BYTES_PER_MB}
            maximum={MAX_MEGABYTES}
            allowsFraction
            value={form.megabytes}
            onChange={(megabytes) => onChange({ megabytes })}
          />
        ) : (
          <NumberField
            key="bitrate"
            label={t('compress.bitrate')}
            unit={t('compress.bitrateUnit')}
            testID="bitrate-input"
            minimum={MIN_VIDEO_BITRATE / BITS_PER_KILOBIT}
            maximum={MAX_KILOBITS_PER_SECOND}
            value={form.kilobitsPerSecond}
            onChange={(kilobitsPerSecond) => onChange({ kilobitsPerSecond })}
          />
        )}
      </Card>
      <ChipGroup
        label={t('compress.resolution')}
        options={RESOLUTION_OPTIONS}
        value={form.maxShortSide}
        onChange={(maxShortSide) => onChange({ maxShortSide })}
      />
    </>
  );
}
