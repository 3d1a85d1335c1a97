import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import type { UndoHistory } from '@/hooks/useUndoHistory';

export function UndoButtons({
  history,
}: {
  history: Omit<UndoHistory<unknown>, 'value' | 'update'>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row rounded-full bg-surface">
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
    </View>
  );
}
