import { AppError } from '@/domain/errors';

import { readNumber, readNumbers, type Ifd } from './ifd';
import { JPEG_COMPRESSION, readAlphaType, TIFF_TAG } from './tiff';

const PHOTOMETRIC = { whiteIsZero: 0, blackIsZero: 1, rgb: 2, palette: 3, cmyk: 5, yCbCr: 6 } as const;
const COLOR_SAMPLE_COUNTS: Record<number, number> = { 0: 1, 1: 1, 2: 3, 3: 1, 5: 4, 6: 3 };
const FAX_COMPRESSIONS = [2, 3, 4];
/** None, LZW, Deflate (two codes) and PackBits. */
const LOSSLESS_COMPRESSIONS = [1, 5, 8, 32946, 32773];

export interface TiffPixelFormat {
  bitsPerSample: number;
  samplesPerPixel: number;
  /** Writes the pixel at `sampleIndex` of `samples` as straight RGBA at `offset` of `rgba`. */
  writePixel(
    samples: Uint8Array | Uint16Array,
    sampleIndex: number,
    rgba: Uint8ClampedArray,
    offset: number,
  ): void;
}

function assertSupported(isSupported: boolean, variant: string): void {
  if (!isSupported) throw new AppError('unsupported-format', `Unsupported TIFF variant: ${variant}`);
}

/** utif2 returns wrong pixels, without an error, for everything that this refuses. */
function assertDecodable(
  ifd: Ifd,
  photometric: number,
  bitsPerSample: number,
  samplesPerPixel: number,
): void {
  const compression = readNumber(ifd, TIFF_TAG.compression) ?? 1;
  const predictor = readNumber(ifd, TIFF_TAG.predictor) ?? 1;
  const isFax = FAX_COMPRESSIONS.includes(compression) && bitsPerSample * samplesPerPixel === 1;
  const isJpeg = compression === JPEG_COMPRESSION && bitsPerSample === 8 && samplesPerPixel <= 3;
  const colorSampleCount = COLOR_SAMPLE_COUNTS[photometric] ?? Infinity;

  assertSupported(
    isFax || isJpeg || LOSSLESS_COMPRESSIONS.includes(compression),
    `compression ${compression}`,
  );
  assertSupported(
    colorSampleCount <= samplesPerPixel &&
      samplesPerPixel <= colorSampleCount + 1 &&
      (photometric !== PHOTOMETRIC.yCbCr || isJpeg),
    `photometric interpretation ${photometric} with ${samplesPerPixel} samples`,
  );
  assertSupported(
    [1, 2, 4, 8, 16].includes(bitsPerSample) &&
      readNumbers(ifd, TIFF_TAG.bitsPerSample).every((bits) => bits === bitsPerSample),
    `${bitsPerSample} bits per sample`,
  );
  assertSupported(
    readNumbers(ifd, TIFF_TAG.sampleFormat).every((format) => format === 1),
    'signed or floating-point samples',
  );
  assertSupported(predictor === 1 || (predictor === 2 && bitsPerSample >= 8), `predictor ${predictor}`);
  assertSupported(
    samplesPerPixel === 1 || readNumber(ifd, TIFF_TAG.planarConfiguration) !== 2,
    'separate planes',
  );
  assertSupported(isFax || readNumber(ifd, TIFF_TAG.fillOrder) !== 2, 'reversed fill order');
}

export function readTiffPixelFormat(ifd: Ifd): TiffPixelFormat {
  const photometric = readNumber(ifd, TIFF_TAG.photometricInterpretation) ?? PHOTOMETRIC.whiteIsZero;
  const bitsPerSample = readNumber(ifd, TIFF_TAG.bitsPerSample) ?? 1;
  const samplesPerPixel = readNumber(ifd, TIFF_TAG.samplesPerPixel) ?? 1;
  assertDecodable(ifd, photometric, bitsPerSample, samplesPerPixel);

  const maxSample = 2 ** bitsPerSample - 1;
  const colorSampleCount = COLOR_SAMPLE_COUNTS[photometric] ?? 1;
  const hasAlpha = samplesPerPixel > colorSampleCount && readAlphaType(ifd) !== 'none';
  const isPremultiplied = hasAlpha && readAlphaType(ifd) === 'associated';
  const channelStep = colorSampleCount === 1 ? 0 : 1;
  const colorMap = readNumbers(ifd, TIFF_TAG.colorMap);
  assertSupported(
    photometric !== PHOTOMETRIC.palette || colorMap.length === 3 * (maxSample + 1),
    'incomplete color map',
  );

  const writePixel: TiffPixelFormat['writePixel'] = (samples, sampleIndex, rgba, offset) => {
    const alpha = hasAlpha ? (samples[sampleIndex + colorSampleCount] ?? 0) : maxSample;
    const scale = 255 / (isPremultiplied && alpha > 0 ? alpha : maxSample);
    for (let channel = 0; channel < 3; channel++) {
      const sample = samples[sampleIndex + channel * channelStep] ?? 0;
      let value = sample * scale;
      if (photometric === PHOTOMETRIC.whiteIsZero) value = 255 - value;
      else if (photometric === PHOTOMETRIC.palette)
        value = (colorMap[channel * (maxSample + 1) + sample] ?? 0) / 257;
      else if (photometric === PHOTOMETRIC.cmyk)
        value = (255 - value) * (1 - (samples[sampleIndex + 3] ?? 0) / maxSample);
      rgba[offset + channel] = value;
    }
    rgba[offset + 3] = (alpha * 255) / maxSample;
  };
  return { bitsPerSample, samplesPerPixel, writePixel };
}
