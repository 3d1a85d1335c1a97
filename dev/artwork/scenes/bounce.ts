import { drawCloud } from '../nature';
import {
  createRandom,
  drawBand,
  drawCircle,
  drawEllipse,
  fillPath,
  fillVerticalGradient,
  mirrorMarkup,
  strokePath,
  transformMarkup,
  type Scene,
} from '../svg';

const GROUND_Y = 292;

function drawOrange(isLanding: boolean, leafAngle: number): string {
  const eye = isLanding
    ? strokePath('M-29-60q8-10 16 0', '#4a2018', 4)
    : drawEllipse([-21, -62], [5.5, 7.5], '#4a2018') + drawCircle(-21, -65, 2, '#fff');
  return [
    transformMarkup(
      `translate(0 -112) rotate(${leafAngle})`,
      strokePath('M0 4V-10', '#6b4226', 5) + fillPath('M0-8Q14-38 46-26Q34 2 0-8Z', '#2fa866'),
    ),
    fillVerticalGradient('M0 0A62 57 0 0 1 0-114A62 57 0 0 1 0 0Z', -114, 0, ['#ffb43a', '#fb7a24']),
    strokePath('M-44-80Q-38-94-24-100', '#ffe2a3', 6),
    mirrorMarkup(0, eye + drawEllipse([-37, -45], [10, 6], '#f9594e', 0.7)),
    fillPath('M-12-47H12Q11-31 0-31Q-11-31-12-47Z', '#4a2018'),
  ].join('');
}

/** `phase` runs from 0 to 1 over one loop, starting at the top of the jump. */
export function drawBounceFrame(phase: number): Scene {
  const random = createRandom(2);
  const elevation = Math.abs(Math.cos(phase * Math.PI));
  const squash = Math.max(0, 1 - elevation * 3.5);
  const scaleY = 1 - squash * 0.4 + (1 - elevation) * 0.12;
  const markup = [
    drawBand(481, 0, 361, ['#6fcdf2', '#e4f8f0']),
    drawCircle(410, 62, 28, '#fff6c9'),
    drawCloud(random, [92, 104], 120, ['#ffffff', '#e2f6fb']),
    drawCloud(random, [392, 160], 90, ['#ffffff', '#e9f9f8']),
    fillPath('M0 240Q90 190 220 250Q370 196 481 236V361H0Z', '#a5e3b4'),
    fillPath('M0 284Q240 246 481 284V361H0Z', '#62c98a'),
    [48, 112, 366, 434]
      .map((x, index) =>
        transformMarkup(
          `translate(${x} ${322 + (index % 2) * 18}) rotate(${12 * Math.sin(phase * 2 * Math.PI + index)})`,
          strokePath('M0 0V-24', '#2c9560', 3) +
            drawCircle(0, -28, 9, '#fff') +
            drawCircle(0, -28, 4, '#ffc233'),
        ),
      )
      .join(''),
    drawEllipse(
      [240, GROUND_Y],
      [66 - elevation * 30, 10 - elevation * 4],
      '#2c9560',
      0.7 - elevation * 0.35,
    ),
    transformMarkup(
      `translate(240 ${GROUND_Y - Math.max(0, elevation - 0.15) * 145}) scale(${1 / scaleY} ${scaleY})`,
      drawOrange(squash > 0, -22 * Math.sin(phase * 2 * Math.PI)),
    ),
  ];
  return { width: 481, height: 361, markup: markup.join('') };
}
