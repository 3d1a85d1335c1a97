import { useRef, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durationsMs } from '@/theme/tokens';

/** Closes the modal, then runs `action`. iOS presents no picker or share sheet while a modal is leaving. */
export type CloseModal = (action?: () => void) => void;

export interface ModalProps {
  isVisible: boolean;
  onClose(): void;
}

interface AppModalProps extends ModalProps {
  position: 'center' | 'bottom';
  children(closeModal: CloseModal): ReactNode;
}

/** The only use of react-native-modal. */
export function AppModal({ isVisible, onClose, position, children }: AppModalProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const slides = !useReducedMotion() && position === 'bottom';
  const pendingActionRef = useRef<(() => void) | undefined>(undefined);
  const durationMs = slides ? durationsMs.sheet : durationsMs.fade;

  function closeModal(action?: () => void): void {
    pendingActionRef.current = action;
    onClose();
  }

  function runPendingAction(): void {
    const action = pendingActionRef.current;
    pendingActionRef.current = undefined;
    // The native dismissal ends shortly after this callback.
    if (action) setTimeout(action, durationsMs.press);
  }

  const isSheet = position === 'bottom';
  return (
    <Modal
      isVisible={isVisible}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={runPendingAction}
      animationIn={slides ? 'slideInUp' : 'fadeIn'}
      animationOut={slides ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionOutTiming={1}
      deviceWidth={width}
      deviceHeight={height + insets.top + insets.bottom}
      statusBarTranslucent
      style={{ margin: 0 }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{ flex: 1, paddingTop: insets.top + 24, justifyContent: isSheet ? 'flex-end' : 'center' }}
      >
        <View
          aria-modal
          onAccessibilityEscape={onClose}
          className={`shrink self-center bg-raised ${isSheet ? 'w-full max-w-content rounded-t-3xl' : 'w-[86%] max-w-sm rounded-3xl'}`}
          style={{ paddingBottom: isSheet ? insets.bottom : 0 }}
        >
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName={isSheet ? 'gap-3 p-4' : 'gap-3 p-5'}
          >
            {/* eslint-disable-next-line react-hooks/refs -- closeModal touches the ref only in event handlers */}
            {children(closeModal)}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
