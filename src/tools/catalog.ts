import type { ToolDefinition } from '@/domain/toolDefinition';

import { adjustTool } from './adjust/definition';
import { annotateTool } from './annotate/definition';
import { asciiArtTool } from './ascii-art/definition';
import { blurBackgroundTool } from './blur-background/definition';
import { borderTool } from './border/definition';
import { collageTool } from './collage/definition';
import { colorPickerTool } from './color-picker/definition';
import { compressTool } from './compress/definition';
import { compressVideoTool } from './compress-video/definition';
import { convertShortcuts, convertTool } from './convert/definition';
import { cropTool } from './crop/definition';
import { decodeQrTool } from './decode-qr/definition';
import { extractGifFramesTool } from './extract-gif-frames/definition';
import { extractPaletteTool } from './extract-palette/definition';
import { extractVideoFrameTool } from './extract-video-frame/definition';
import { filtersTool } from './filters/definition';
import { flipTool } from './flip/definition';
import { gifMakerTool } from './gif-maker/definition';
import { gifToMp4Tool } from './gif-to-mp4/definition';
import { imagesToPdfTool } from './images-to-pdf/definition';
import { invertTool } from './invert/definition';
import { memeTool } from './meme/definition';
import { muteVideoTool } from './mute-video/definition';
import { padToRatioTool } from './pad-to-ratio/definition';
import { pixelArtTool } from './pixel-art/definition';
import { printSizeTool } from './print-size/definition';
import { qrCodeTool } from './qr-code/definition';
import { recognizeTextTool } from './recognize-text/definition';
import { redactTool } from './redact/definition';
import { removeBackgroundTool } from './remove-background/definition';
import { removeExifTool } from './remove-exif/definition';
import { removeVideoMetadataTool } from './remove-video-metadata/definition';
import { resizeTool } from './resize/definition';
import { rotateTool } from './rotate/definition';
import { roundCornersTool } from './round-corners/definition';
import { sketchTool } from './sketch/definition';
import { splitGridTool } from './split-grid/definition';
import { stitchTool } from './stitch/definition';
import { targetSizeTool } from './target-size/definition';
import { trimVideoTool } from './trim-video/definition';
import { viewMetadataTool } from './view-metadata/definition';
import { watermarkTool } from './watermark/definition';

/** In the order that Home lists them. */
export const TOOL_CATALOG: ToolDefinition[] = [
  convertTool,
  gifToMp4Tool,
  imagesToPdfTool,
  extractVideoFrameTool,
  extractGifFramesTool,
  ...convertShortcuts,
  compressTool,
  targetSizeTool,
  compressVideoTool,
  resizeTool,
  rotateTool,
  flipTool,
  removeExifTool,
  cropTool,
  printSizeTool,
  trimVideoTool,
  muteVideoTool,
  removeVideoMetadataTool,
  collageTool,
  gifMakerTool,
  memeTool,
  qrCodeTool,
  watermarkTool,
  stitchTool,
  splitGridTool,
  padToRatioTool,
  annotateTool,
  removeBackgroundTool,
  recognizeTextTool,
  colorPickerTool,
  extractPaletteTool,
  redactTool,
  blurBackgroundTool,
  decodeQrTool,
  viewMetadataTool,
  pixelArtTool,
  sketchTool,
  asciiArtTool,
  roundCornersTool,
  invertTool,
  adjustTool,
  filtersTool,
  borderTool,
];

export function findTool(toolId: string): ToolDefinition | undefined {
  return TOOL_CATALOG.find((tool) => tool.id === toolId);
}
