import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { Job } from '@/hooks/useJob';

/** Names the animated or multi-page inputs that the job turns into a still image. */
export function FirstFrameNotice({ job: { task, items } }: { job: Job }): ReactElement | null {
  const { t } = useTranslation();
  if (!task || task.usesAllFrames) return null;

  // A step that passes its one input through keeps the frames.
  const wholeInputs = items
    .filter(({ inputs, outputs }) => inputs.length === 1 && outputs[0]?.isMultiFrame)
    .flatMap((item) => item.inputs);
  const names = task.steps
    .flatMap((step) => step.inputs)
    .filter((input) => input.kind === 'image' && input.frameCount > 1 && !wholeInputs.includes(input))
    .map((input) => input.name);

  if (names.length === 0) return null;
  return (
    <Notice
      tone="warning"
      testID="first-frame-notice"
      message={t('input.firstFrame', { names: names.join(', ') })}
    />
  );
}
