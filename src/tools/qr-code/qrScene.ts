import { Skia } from '@shopify/react-native-skia';
import { create, type BitMatrix } from 'qrcode';

import { createPaint, type Scene } from '@/services/drawing/scene';
import { renderScene } from '@/services/encodeImage';
import type { JobTask } from '@/services/jobTask';

import type { QrDesign } from './qrDesign';

export const ERROR_CORRECTION_LEVEL = 'M';
const MIN_MODULE_PX = 3;

/** The content may be a password, so the name says nothing about it. */
const OUTPUT_BASE_NAME = 'qr-code';

export interface QrLayout {
  sidePx: number;
  modulePx: number;
  marginPx: number;
}

export function createQrMatrix(payload: string): BitMatrix {
  return create(payload, { errorCorrectionLevel: ERROR_CORRECTION_LEVEL }).modules;
}

/** Modules are whole pixels, and the margin takes the remainder. A dense code enlarges the image. */
export function getQrLayout(matrix: BitMatrix, design: QrDesign): QrLayout {
  const moduleCount = matrix.size + 2 * design.quietZone;
  const sidePx = Math.max(design.sidePx, moduleCount * MIN_MODULE_PX);
  const modulePx = Math.floor(sidePx / moduleCount);
  return { sidePx, modulePx, marginPx: Math.floor((sidePx - matrix.size * modulePx) / 2) };
}

function createQrScene(matrix: BitMatrix, design: QrDesign): Scene {
  const { sidePx, modulePx, marginPx } = getQrLayout(matrix, design);
  return {
    size: { width: sidePx, height: sidePx },
    draw(canvas, disposeLater) {
      const paint = disposeLater(createPaint(design.color));
      canvas.drawColor(Skia.Color(design.backgroundColor));
      canvas.translate(marginPx, marginPx);
      canvas.scale(modulePx, modulePx);
      for (let y = 0; y < matrix.size; y++) {
        for (let x = 0; x < matrix.size; x++) {
          if (matrix.get(y, x)) canvas.drawRect({ x, y, width: 1, height: 1 }, paint);
        }
      }
    },
  };
}

export function createQrTask(matrix: BitMatrix, design: QrDesign): JobTask {
  const scene = createQrScene(matrix, design);
  return {
    start: 'auto',
    steps: [
      {
        inputs: [],
        run: async (context) => ({
          ...(await renderScene(context, scene, { format: 'png', quality: 100 })),
          baseName: OUTPUT_BASE_NAME,
        }),
      },
    ],
  };
}
