import type { ReactElement } from 'react';

import {
  COMPRESSION_FORMATS,
  getCompressionFormat,
  type CompressionFormat,
} from '@/domain/compressionFormats';
import { useImageInput, useImageInputs } from '@/hooks/useToolInputs';

import { FormatField } from './FormatField';

interface CompressionFormatFieldProps {
  /** While it is null, each input has its own default, and the field shows that of the selected one. */
  chosenFormat: CompressionFormat | null;
  onChange(format: CompressionFormat): void;
}

export function CompressionFormatField({
  chosenFormat,
  onChange,
}: CompressionFormatFieldProps): ReactElement {
  const inputs = useImageInputs();
  return (
    <FormatField
      formats={COMPRESSION_FORMATS}
      value={getCompressionFormat(useImageInput(), chosenFormat)}
      onChange={onChange}
      hasAlpha={chosenFormat !== null && inputs.some((input) => input.hasAlpha)}
    />
  );
}
