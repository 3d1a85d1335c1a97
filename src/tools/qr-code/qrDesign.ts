import { getLuminance, toRgbColor } from '@/domain/color';
import { contentColors } from '@/theme/tokens';

/** Below this WCAG contrast ratio, a camera no longer separates the modules reliably. */
const MIN_CONTRAST_RATIO = 3;

export interface QrDesign {
  color: string;
  backgroundColor: string;
  sidePx: number;
  /** The least margin around the code, in modules. */
  quietZone: number;
}

export const DEFAULT_QR_DESIGN: QrDesign = {
  color: contentColors.black,
  backgroundColor: contentColors.white,
  sidePx: 1024,
  quietZone: 4,
};

export type ColorProblem = 'low-contrast' | 'inverted';

/** Many scanners read only dark modules on a light background. */
export function findColorProblem({ color, backgroundColor }: QrDesign): ColorProblem | null {
  const ratio = (getLuminance(toRgbColor(backgroundColor)) + 0.05) / (getLuminance(toRgbColor(color)) + 0.05);
  if (ratio >= MIN_CONTRAST_RATIO) return null;
  return 1 / ratio >= MIN_CONTRAST_RATIO ? 'inverted' : 'low-contrast';
}
