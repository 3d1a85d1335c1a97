import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ModalProps } from '@/components/ui/AppModal';
import { Dialog } from '@/components/ui/Dialog';

interface DeleteDialogProps extends ModalProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
}

export function DeleteDialog({ confirmLabel, onConfirm, ...dialogProps }: DeleteDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      {...dialogProps}
      actions={[
        { label: confirmLabel, variant: 'danger', testID: 'confirm-delete', onPress: onConfirm },
        { label: t('actions.cancel'), testID: 'cancel-delete' },
      ]}
    />
  );
}
