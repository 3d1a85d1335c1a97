import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolHeader } from '@/components/tool/ToolHeader';
import { Button } from '@/components/ui/Button';
import { StatusView } from '@/components/ui/StatusView';
import {
  isGifWithinLimits,
  MAX_INPUT_GIF_FRAME_COUNT,
  MAX_INPUT_GIF_MEGAPIXELS,
} from '@/domain/gif/inputLimits';
import { useImageInput } from '@/hooks/useToolInputs';
import { useToolSession } from '@/providers/ToolSession';
import { colors } from '@/theme/tokens';

/** Shows a refusal in place of `children` when the tool's GIF is too large to decode frame by frame. */
export function GifLimitGuard({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation(['gif', 'common']);
  const { clearInputs } = useToolSession();
  if (isGifWithinLimits(useImageInput())) return <>{children}</>;
  return (
    <>
      <ToolHeader continuedFiles={[]} />
      <StatusView
        icon="alert-circle-outline"
        color={colors.warning}
        testID="error-message"
        title={t('tooLarge.title')}
        message={t('tooLarge.message', {
          frameLimit: MAX_INPUT_GIF_FRAME_COUNT,
          megapixelLimit: MAX_INPUT_GIF_MEGAPIXELS,
        })}
      >
        <Button label={t('common:menu.chooseAnother')} testID="choose-another-gif" onPress={clearInputs} />
      </StatusView>
    </>
  );
}
