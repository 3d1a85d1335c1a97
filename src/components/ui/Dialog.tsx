import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '@/theme/tokens';

import { AppModal, type ModalProps } from './AppModal';
import { AppText } from './AppText';
import { Button, type ButtonVariant } from './Button';

export interface DialogAction {
  label: string;
  variant?: ButtonVariant;
  /** Runs once the dialog has closed. Omit it for a button that only closes. */
  onPress?(): void;
  testID?: string;
}

interface DialogProps extends ModalProps {
  title: string;
  message: string;
  actions: DialogAction[];
  testID?: string;
}

export function Dialog({ title, message, actions, testID, ...modalProps }: DialogProps): ReactElement {
  return (
    <AppModal position="center" {...modalProps}>
      {(closeModal) => (
        <>
          <View role="alert" testID={testID} className="gap-2 pb-2">
            <AppText variant="stateTitle" className="text-center">
              {title}
            </AppText>
            <AppText variant="body" color={colors.secondary} className="text-center">
              {message}
            </AppText>
          </View>
          <View className="gap-2">
            {actions.map(({ onPress, variant = 'raised', ...action }) => (
              <Button key={action.label} variant={variant} onPress={() => closeModal(onPress)} {...action} />
            ))}
          </View>
        </>
      )}
    </AppModal>
  );
}
