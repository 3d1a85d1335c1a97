import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog, type DialogAction } from '@/components/ui/Dialog';
import type { ExportControls } from '@/hooks/useExport';
import { useFormatters } from '@/hooks/useFormatters';
import { useDevice } from '@/providers/ServicesProvider';

/** Explains a failed export, and offers the other ways to keep the result. */
export function ExportErrorDialog({ controls }: { controls: ExportControls }): ReactElement | null {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { system } = useDevice();
  // The text stays while the dialog fades out.
  const [shownError, setShownError] = useState(controls.error);
  if (controls.error && controls.error !== shownError) setShownError(controls.error);
  if (!shownError) return null;

  const actions: DialogAction[] = [];
  if (shownError.code !== 'not-enough-space') {
    actions.push(
      {
        label: t('export.toFiles'),
        variant: 'primary',
        testID: 'fallback-files',
        onPress: () => controls.exportTo('files'),
      },
      { label: t('actions.share'), testID: 'fallback-share', onPress: () => controls.exportTo('share') },
    );
  }
  if (shownError.code === 'save-denied') {
    actions.push({ label: t('actions.openSettings'), onPress: () => void system.openSettings() });
  }
  actions.push({ label: t('actions.close'), testID: 'dismiss-error' });

  return (
    <Dialog
      {...formatError(shownError)}
      testID="error-message"
      actions={actions}
      isVisible={controls.error !== null}
      onClose={controls.dismissError}
    />
  );
}
