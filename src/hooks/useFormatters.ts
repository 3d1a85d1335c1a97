import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppError } from '@/domain/errors';
import type { Size } from '@/domain/geometry';
import { BYTES_PER_KB } from '@/domain/limits';

const LARGE_UNITS = ['kilobytes', 'megabytes', 'gigabytes'] as const;

/** From this value on, one decimal would round up to 1,000.0. */
const NEXT_UNIT_THRESHOLD = 999.95;

export interface Formatters {
  formatNumber(value: number, maximumFractionDigits?: number): string;
  /** Decimal units with one decimal: `612.4 KB`. */
  formatFileSize(byteCount: number): string;
  formatDimensions(size: Size): string;
  /** `0.64` gives `64%`. */
  formatPercent(fraction: number): string;
  /** `0:48`, or `0:48.3` with one fraction digit. */
  formatDuration(durationMs: number, fractionDigits?: number): string;
  formatError(error: AppError): { title: string; message: string };
}

/** Formats values in the app's language. */
export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  return useMemo(() => {
    const formatFixed = (value: number, digits: number, minimumIntegerDigits = 1): string =>
      value.toLocaleString(language, {
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
        minimumIntegerDigits,
      });

    return {
      formatNumber: (value, maximumFractionDigits = 0) =>
        value.toLocaleString(language, { maximumFractionDigits }),
      formatFileSize(byteCount) {
        if (byteCount < BYTES_PER_KB) return t('units.bytes', { value: formatFixed(byteCount, 0) });
        let value = byteCount / BYTES_PER_KB;
        let unitIndex = 0;
        for (; value >= NEXT_UNIT_THRESHOLD && unitIndex < LARGE_UNITS.length - 1; unitIndex++)
          value /= BYTES_PER_KB;
        return t(`units.${LARGE_UNITS[unitIndex] ?? 'gigabytes'}`, { value: formatFixed(value, 1) });
      },
      formatDimensions: ({ width, height }) => `${width} × ${height}`,
      formatPercent: (fraction) =>
        fraction.toLocaleString(language, { style: 'percent', maximumFractionDigits: 0 }),
      formatDuration(durationMs, fractionDigits = 0) {
        const totalSeconds = Number((durationMs / 1000).toFixed(fractionDigits));
        return `${Math.floor(totalSeconds / 60)}:${formatFixed(totalSeconds % 60, fractionDigits, 2)}`;
      },
      formatError: ({ code, values }) => ({
        title: t(`errors.${code}.title`),
        message: t(`errors.${code}.message`, { replace: values }),
      }),
    };
  }, [t, language]);
}
