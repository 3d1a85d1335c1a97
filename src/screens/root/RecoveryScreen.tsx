import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Screen, StackHeader } from '@/components/ui/Screen';
import { StatusView } from '@/components/ui/StatusView';
import { AppError } from '@/domain/errors';
import { useFormatters } from '@/hooks/useFormatters';
import { colors } from '@/theme/tokens';

function RecoveryStatus({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const hasKnownCause = error instanceof AppError && error.code !== 'unexpected';
  const text = hasKnownCause
    ? formatError(error)
    : { title: t('recovery.title'), message: t('recovery.message') };
  return (
    <StatusView testID="recovery-screen" icon="construct-outline" color={colors.warning} {...text}>
      <Button icon="refresh" label={t('actions.retry')} testID="recover" onPress={() => void retry()} />
    </StatusView>
  );
}

/** Replaces the whole app after an unexpected error. */
export function RecoveryScreen(boundaryProps: ErrorBoundaryProps): ReactElement {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <Screen>
      <RecoveryStatus {...boundaryProps} />
    </Screen>
  );
}

/** Replaces one pushed screen, and keeps the way back. */
export function StackRecoveryScreen(boundaryProps: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <StackHeader title="" />
      <RecoveryStatus {...boundaryProps} />
    </Screen>
  );
}
