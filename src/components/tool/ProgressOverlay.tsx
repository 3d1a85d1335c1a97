import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useFormatters } from '@/hooks/useFormatters';
import { colors } from '@/theme/tokens';

/** An estimate from less progress than this is mostly start-up time. */
const MIN_ESTIMATE_PROGRESS = 0.05;
const SECONDS_SHOWN_LIMIT = 90;

/** The percentage and the time left, over the preview. Mount it when the run starts. */
export function ProgressOverlay({ progress }: { progress: number }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    const startTime = Date.now();
    const timer = setInterval(() => setElapsedSeconds((Date.now() - startTime) / 1000), 1000);
    return () => clearInterval(timer);
  }, []);

  function describeTimeLeft(): string {
    if (progress < MIN_ESTIMATE_PROGRESS || elapsedSeconds === 0) return t('job.working');
    const seconds = Math.max(1, Math.round((elapsedSeconds * (1 - progress)) / progress));
    return seconds < SECONDS_SHOWN_LIMIT
      ? t('job.secondsLeft', { count: seconds })
      : t('job.minutesLeft', { count: Math.round(seconds / 60) });
  }

  return (
    <View className="absolute inset-0 items-center justify-center bg-scrim">
      <AppText variant="display" testID="job-progress" isTabular>
        {formatPercent(Math.floor(progress * 100) / 100)}
      </AppText>
      <AppText color={colors.secondary} isTabular>
        {describeTimeLeft()}
      </AppText>
    </View>
  );
}
