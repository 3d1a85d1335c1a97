/** The files in `public/samples`, in gallery order. */
export const SAMPLE_NAMES = [
  'sunset.heic',
  'lake-gps.jpg',
  'portrait.jpg',
  'city.jpg',
  'desert.jpg',
  'forest.jpg',
  'beach.jpg',
  'sticker.png',
  'text-page.png',
  'qr-poster.jpg',
  'bounce.gif',
  'waves.mp4',
  'blank-wall.jpg',
] as const;

export type SampleName = (typeof SAMPLE_NAMES)[number];

export function getSampleUri(relativePath: string): string {
  return `${location.origin}/samples/${relativePath}`;
}
