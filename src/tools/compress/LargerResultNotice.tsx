import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { Job } from '@/hooks/useJob';

import type { CompressDetails } from './compressImage';

interface LargerResultNoticeProps {
  job: Job<CompressDetails>;
  fallsBackToOriginal: boolean;
  onChange(fallsBackToOriginal: boolean): void;
}

/** Says that an encode is larger than its input, and switches between the two. */
export function LargerResultNotice({
  job,
  fallsBackToOriginal,
  onChange,
}: LargerResultNoticeProps): ReactElement | null {
  const { t } = useTranslation('compress');
  // The previous result counts until the next arrives, so that the slider does not move under a finger.
  const items = job.status !== 'done' && job.task?.start === 'auto' ? job.previousItems : job.items;
  const count = items.filter((item) => item.outputs[0]?.details?.isEncodeLarger).length;
  if (count === 0) return null;

  const key = fallsBackToOriginal ? 'originalKept' : 'largerResult';
  return (
    <Notice
      tone={fallsBackToOriginal ? 'success' : 'warning'}
      testID={fallsBackToOriginal ? 'original-kept' : 'larger-result'}
      message={job.task?.steps.length === 1 ? t(`${key}.single`) : t(`${key}.batch`, { count })}
    >
      <TextButton
        label={t(`${key}.action`)}
        testID="toggle-original"
        onPress={() => onChange(!fallsBackToOriginal)}
      />
    </Notice>
  );
}
