import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { ImagePreview } from '@/components/preview/ImagePreview';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconTile, type IconName } from '@/components/ui/Icon';
import type { AppError } from '@/domain/errors';
import { getImageSource } from '@/domain/media';
import { useFormatters } from '@/hooks/useFormatters';
import { useImageInput } from '@/hooks/useToolInputs';
import { useToolSession } from '@/providers/ToolSession';
import { colors, sectionColors } from '@/theme/tokens';

import { ToolHeader } from './ToolHeader';
import { ToolPanes } from './ToolPanes';

interface StatusPanesProps {
  visual: ReactNode;
  title: string;
  message: string;
  testID: string;
  /** Further next steps, beneath "Choose another photo". */
  children?: ReactNode;
  isLoading?: boolean;
}

function StatusPanes({
  visual,
  title,
  message,
  testID,
  children,
  isLoading,
}: StatusPanesProps): ReactElement {
  const { t } = useTranslation('smart');
  const { clearInputs } = useToolSession();
  const input = useImageInput();
  const footer = (
    <View className="gap-2">
      <Button
        icon="images-outline"
        label={t('chooseAnotherPhoto')}
        testID="choose-another-photo"
        onPress={() => clearInputs?.()}
      />
      {children}
    </View>
  );
  return (
    <>
      <ToolHeader continuedFiles={[input]} />
      <ToolPanes
        preview={<ImagePreview source={getImageSource(input)} />}
        footer={isLoading ? undefined : footer}
      >
        <View
          testID={testID}
          aria-live="polite"
          className={`items-center gap-2 px-2 ${isLoading ? 'py-20' : 'py-3'}`}
        >
          {visual}
          <AppText role="heading" variant="stateTitle" className="pt-1 text-center">
            {title}
          </AppText>
          <AppText variant="body" color={colors.secondary} className="text-center">
            {message}
          </AppText>
        </View>
      </ToolPanes>
    </>
  );
}

/** The screen of a tool that is still examining its photo, or that failed to with `error`. */
export function AnalysisPending({ title, error }: { title: string; error: AppError | null }): ReactElement {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { resetEditor } = useToolSession();
  if (!error) {
    const spinner = <ActivityIndicator size="large" color={sectionColors.smart} />;
    return (
      <StatusPanes
        isLoading
        visual={spinner}
        title={title}
        message={t('input.privacyNote')}
        testID="analysis-pending"
      />
    );
  }
  const icon = <IconTile name="alert-circle-outline" size={56} color={colors.error} />;
  return (
    <StatusPanes visual={icon} testID="error-message" {...formatError(error)}>
      <Button
        variant="secondary"
        icon="refresh"
        label={t('actions.retry')}
        testID="retry-analysis"
        onPress={resetEditor}
      />
    </StatusPanes>
  );
}

/** The screen of a tool that found nothing in its photo. */
export function AnalysisEmpty({
  icon,
  ...statusProps
}: Omit<StatusPanesProps, 'visual' | 'isLoading'> & { icon: IconName }): ReactElement {
  return (
    <StatusPanes visual={<IconTile name={icon} size={56} color={sectionColors.smart} />} {...statusProps} />
  );
}
