import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { IconButton, TextButton } from '@/components/ui/Button';
import { Note, Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useFormatters } from '@/hooks/useFormatters';
import type { Job } from '@/hooks/useJob';
import { useToolSession } from '@/providers/ToolSession';
import { colors } from '@/theme/tokens';

import { BatchStrip } from './BatchStrip';
import { OutputSummary } from './OutputSummary';

export interface SummaryOptions {
  /** Appended to the summary's second line. */
  detail?: string;
  /** A SummaryButton beside the summary. */
  action?: ReactNode;
  /** Replaces the size comparison once the job is done. */
  result?: ReactNode;
}

interface JobSummaryProps extends SummaryOptions {
  job: Job;
  onCancel(): void;
}

/** What stands between the preview and the controls: the batch, and the result, the progress or the error. */
export function JobSummary({ job, detail, action, result, onCancel }: JobSummaryProps): ReactElement {
  const { t } = useTranslation(['common', 'video']);
  const { formatError } = useFormatters();
  const { jobState, selectedIndex } = useToolSession();
  const { task, status, error } = job;
  const isManual = task?.start === 'manual';
  const isBatch = task !== null && task.steps.length > 1 && task.steps.length === jobState.inputs.length;
  const selectedItemError = isBatch && status === 'done' ? job.items[selectedIndex]?.error : null;

  function renderState(): ReactNode {
    if (status === 'done' && result) return result;
    if (error) {
      return (
        <Notice
          tone={status === 'failed' ? 'error' : 'warning'}
          testID="error-message"
          {...formatError(error)}
        >
          {!isManual && error.code !== 'target-too-small' && (
            <TextButton label={t('actions.retry')} testID="start-job" onPress={job.start} />
          )}
        </Notice>
      );
    }
    if (isManual && status === 'processing') {
      return (
        <View className="min-h-12 justify-center gap-2.5">
          <ProgressBar fraction={job.progress} label={t('job.working')} />
          {task.needsForeground && <Note testID="keep-open-note" message={t('video:keepOpen')} />}
        </View>
      );
    }
    const busyIndicator = (
      <View className="flex-row items-center gap-3">
        <ActivityIndicator aria-label={t('job.working')} color={colors.muted} />
        <IconButton icon="close" label={t('actions.cancel')} testID="cancel-job" onPress={onCancel} />
      </View>
    );
    // The previous result is worth showing only while the next one is on its way.
    const staleItems = task?.start === 'auto' ? job.previousItems : [];
    return (
      <OutputSummary
        items={status === 'done' ? job.items : staleItems}
        inputs={task?.steps.flatMap((step) => step.inputs) ?? jobState.inputs}
        isStale={status !== 'done' && staleItems.length > 0}
        detail={detail}
        hidesSizeChange={task?.hidesSizeChange}
        trailing={status === 'processing' ? busyIndicator : undefined}
      />
    );
  }

  return (
    <>
      {isBatch && <BatchStrip job={job} />}
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-2.5">{renderState()}</View>
        {action}
      </View>
      {selectedItemError && <Notice tone="error" testID="item-error" {...formatError(selectedItemError)} />}
      {status === 'cancelled' && !error && <Note testID="job-cancelled" message={t('job.cancelled')} />}
    </>
  );
}
