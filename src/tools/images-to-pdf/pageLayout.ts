import { getContainRect, type Rect, type Size } from '@/domain/geometry';

export const PAPERS = ['a4', 'letter', 'fit'] as const;
export const MARGINS = ['none', 'narrow', 'wide'] as const;

export interface PageOptions {
  paper: (typeof PAPERS)[number];
  margin: (typeof MARGINS)[number];
}

/** In points, 72 to the inch. `imageRect` is centered, so it is the same from the top and from the bottom. */
export interface PageLayout {
  size: Size;
  imageRect: Rect;
}

const PORTRAIT_SIZES = { a4: { width: 595.28, height: 841.89 }, letter: { width: 612, height: 792 } };
/** 0, 10 and 20 mm. */
const MARGIN_POINTS = { none: 0, narrow: 28.35, wide: 56.7 };
/** The range of page sides that PDF readers support. */
const MIN_PAGE_SIDE = 3;
const MAX_PAGE_SIDE = 14_400;
const LETTER_REGIONS = ['US', 'CA', 'MX', 'CL', 'CO', 'CR', 'DO', 'GT', 'PA', 'PH', 'PR', 'VE'];

/** A fitted page has the short side of A4, so that all pages read at the same zoom. */
function getPageSize(image: Size, paper: PageOptions['paper'], marginSum: number): Size {
  if (paper !== 'fit') {
    const { width, height } = PORTRAIT_SIZES[paper];
    return image.width > image.height ? { width: height, height: width } : { width, height };
  }
  const scale = Math.min(
    (PORTRAIT_SIZES.a4.width - marginSum) / Math.min(image.width, image.height),
    (MAX_PAGE_SIDE - marginSum) / Math.max(image.width, image.height),
  );
  return {
    width: Math.max(MIN_PAGE_SIDE, image.width * scale + marginSum),
    height: Math.max(MIN_PAGE_SIDE, image.height * scale + marginSum),
  };
}

/** The page takes the orientation of `image`, which is never cropped. */
export function getPageLayout(image: Size, options: PageOptions): PageLayout {
  const margin = MARGIN_POINTS[options.margin];
  const size = getPageSize(image, options.paper, 2 * margin);
  const bounds = { x: margin, y: margin, width: size.width - 2 * margin, height: size.height - 2 * margin };
  return { size, imageRect: getContainRect(image, bounds) };
}

/** `languageTag` is a BCP 47 tag such as `en-US`. */
export function getRegionalPaper(languageTag = ''): PageOptions['paper'] {
  return languageTag.split('-').some((subtag) => LETTER_REGIONS.includes(subtag)) ? 'letter' : 'a4';
}
