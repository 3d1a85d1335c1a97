import { useTranslation } from 'react-i18next';

import { useServices } from '@/providers/ServicesProvider';

import { useFeedback } from './useFeedback';

/** Returns a function that adds `#RRGGBB` colors to Library's Palette, where they appear in the given order. */
export function usePaletteSaving(): (hexColors: string[]) => Promise<void> {
  const { t } = useTranslation('smart');
  const { device, paletteRepository } = useServices();
  const { showSuccess, showFailure } = useFeedback();

  return async (hexColors) => {
    const now = Date.now();
    try {
      for (const [index, hex] of hexColors.entries()) {
        // The palette lists the newest color first.
        await paletteRepository.addColor({ id: device.system.createUuid(), hex, createdAt: now - index });
      }
      showSuccess(t('palette.saved'));
    } catch (error) {
      showFailure(error);
    }
  };
}
