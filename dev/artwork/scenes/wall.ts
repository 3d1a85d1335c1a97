import { drawBand, drawGlow, type Scene } from '../svg';

/** A nearly uniform image with no subject, text or code in it. */
export function drawBlankWall(): Scene {
  return {
    width: 1200,
    height: 900,
    markup: drawBand(1200, 0, 900, ['#e2dcd1', '#dbd4c8']) + drawGlow(300, 200, 900, '#ebe6dc', 0.7),
  };
}
