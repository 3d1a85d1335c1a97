/** Degrees, then optionally minutes and seconds, then a hemisphere: `48,51.5N`. */
const XMP_COORDINATE_PATTERN = /^(-?[\d.]+)(?:,([\d.]+))?(?:,([\d.]+))?([NSEW])?$/;

/** Returns signed degrees, or NaN when `value` is not a coordinate. */
export function parseXmpCoordinate(value: unknown): number {
  const [, degrees, minutes = 0, seconds = 0, hemisphere] = XMP_COORDINATE_PATTERN.exec(String(value)) ?? [];
  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return hemisphere === 'S' || hemisphere === 'W' ? -magnitude : magnitude;
}
