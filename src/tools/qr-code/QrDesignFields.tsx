import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ColorField } from '@/components/ui/ColorField';
import { SliderField } from '@/components/ui/SliderField';

import type { QrDesign } from './qrDesign';

interface QrDesignFieldsProps {
  design: QrDesign;
  onChange(change: Partial<QrDesign>): void;
}

export function QrDesignFields({ design, onChange }: QrDesignFieldsProps): ReactElement {
  const { t } = useTranslation(['create', 'common']);
  return (
    <Card>
      <ColorField
        label={t('common:fields.color')}
        testID="qr-color"
        value={design.color}
        onChange={(color) => onChange({ color })}
      />
      <ColorField
        label={t('background')}
        testID="qr-background"
        value={design.backgroundColor}
        onChange={(backgroundColor) => onChange({ backgroundColor })}
      />
      <SliderField
        label={t('size')}
        testID="qr-size"
        unit={t('common:units.px')}
        minimum={256}
        maximum={4096}
        step={64}
        value={design.sidePx}
        onChange={(sidePx) => onChange({ sidePx })}
      />
      <SliderField
        label={t('margin')}
        testID="qr-quiet-zone"
        minimum={1}
        maximum={8}
        value={design.quietZone}
        onChange={(quietZone) => onChange({ quietZone })}
      />
    </Card>
  );
}
