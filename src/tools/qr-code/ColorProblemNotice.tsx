import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextButton } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { colors } from '@/theme/tokens';

import { DEFAULT_QR_DESIGN, type ColorProblem, type QrDesign } from './qrDesign';

interface ColorProblemNoticeProps {
  problem: ColorProblem;
  design: QrDesign;
  onChange(change: Partial<QrDesign>): void;
}

/** Lies over the preview, so that it is visible however far the controls are scrolled. */
export function ColorProblemNotice({ problem, design, onChange }: ColorProblemNoticeProps): ReactElement {
  const { t } = useTranslation('create');
  const correctedColors =
    problem === 'inverted'
      ? { color: design.backgroundColor, backgroundColor: design.color }
      : { color: DEFAULT_QR_DESIGN.color, backgroundColor: DEFAULT_QR_DESIGN.backgroundColor };
  return (
    <View className="absolute inset-x-2 bottom-2 rounded-2xl" style={{ backgroundColor: colors.background }}>
      <Notice
        tone="error"
        testID="error-message"
        title={t('qr.colorProblem.title')}
        message={t(`qr.colorProblem.${problem}.message`)}
      >
        <TextButton
          label={t(`qr.colorProblem.${problem}.action`)}
          testID="correct-colors"
          onPress={() => onChange(correctedColors)}
        />
      </Notice>
    </View>
  );
}
