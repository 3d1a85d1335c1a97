import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog, type DialogAction } from '@/components/ui/Dialog';
import { useToolSession } from '@/providers/ToolSession';

interface DiscardGuardProps {
  /** The editor holds work of the user's. The guard itself counts an exported result as saved. */
  hasUnsavedChanges: boolean;
  /** Offers a way to keep the work. `save` resolves to false when it fails, and the editor then stays. */
  saveAction?: { label: string; save(): Promise<boolean> };
}

/** Asks before the editor's work is lost: on leaving the screen, choosing another file and resetting. */
export function DiscardGuard({ hasUnsavedChanges, saveAction }: DiscardGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isResultExported, setDiscardInterceptor } = useToolSession();
  const [pendingAction, setPendingAction] = useState<{ proceed(): void } | null>(null);
  const isGuarding = hasUnsavedChanges && !isResultExported;

  usePreventRemove(isGuarding, ({ data }) =>
    setPendingAction({ proceed: () => navigation.dispatch(data.action) }),
  );

  useEffect(() => {
    if (!isGuarding) return undefined;
    setDiscardInterceptor((proceed) => setPendingAction({ proceed }));
    return () => setDiscardInterceptor(null);
  }, [isGuarding, setDiscardInterceptor]);

  const actions: DialogAction[] = [
    {
      label: t('discard.confirm'),
      variant: 'danger',
      testID: 'confirm-discard',
      onPress: pendingAction?.proceed,
    },
    { label: t('discard.dismiss'), testID: 'keep-editing' },
  ];
  if (saveAction) {
    actions.unshift({
      label: saveAction.label,
      variant: 'primary',
      testID: 'save-before-discard',
      onPress: () => void saveAction.save().then((isSaved) => isSaved && pendingAction?.proceed()),
    });
  }

  return (
    <Dialog
      title={t('discard.title')}
      message={t('discard.message')}
      testID="discard-dialog"
      actions={actions}
      isVisible={pendingAction !== null}
      onClose={() => setPendingAction(null)}
    />
  );
}
