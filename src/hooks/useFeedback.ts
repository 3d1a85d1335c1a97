import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';

import { toAppError } from '@/domain/errors';
import { useDevice } from '@/providers/ServicesProvider';

import { useFormatters } from './useFormatters';

export interface Feedback {
  showSuccess(message: string): void;
  showFailure(error: unknown): void;
  /** Copies `text` to the clipboard and confirms it. */
  copyText(text: string): void;
}

/** Short notices: a toast with a haptic. */
export function useFeedback(): Feedback {
  const { system } = useDevice();
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  return useMemo(() => {
    function showSuccess(message: string): void {
      system.playHaptic('success');
      Toast.show({ type: 'success', text1: message });
    }
    function showFailure(error: unknown): void {
      const { title, message } = formatError(toAppError(error));
      system.playHaptic('failure');
      Toast.show({ type: 'error', text1: title, text2: message, visibilityTime: 5000 });
    }
    return {
      showSuccess,
      showFailure,
      copyText: (text) => void system.copyText(text).then(() => showSuccess(t('copied')), showFailure),
    };
  }, [system, t, formatError]);
}
