import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/Button';
import type { UndoHistory } from '@/hooks/useUndoHistory';

export function UndoButtons({
  history,
}: {
  history: Omit<UndoHistory<unknown>, 'value' | 'update'>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon="arrow-undo"
        label={t('actions.undo')}
        testID="undo"
        disabled={!history.canUndo}
        onPress={history.undo}
      />
      <IconButton
        icon="arrow-redo"
        label={t('actions.redo')}
        testID="redo"
        disabled={!history.canRedo}
        onPress={history.redo}
      />
    </>
  );
}
