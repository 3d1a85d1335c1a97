import { drawStars, drawStreak } from '../nature';
import {
  createRandom,
  createRectPath,
  drawBand,
  drawCircle,
  drawGlow,
  fillPath,
  fillVerticalGradient,
  repeatMarkup,
  strokePath,
  transformMarkup,
  type Random,
  type Scene,
} from '../svg';

const WATER_Y = 880;

function drawBuilding(
  random: Random,
  x: number,
  top: number,
  width: number,
  colors: string[],
  lightOpacity: number,
): string {
  const columnCount = Math.floor((width - 10) / 11);
  const lightColor = random(0, 1) < 0.7 ? '#ffd488' : '#8fe3ff';
  const crownHeight = random(6, 26);
  const outline =
    createRectPath(x, top, width, WATER_Y - top) +
    createRectPath(x + width * 0.2, top - crownHeight, width * 0.6, crownHeight + 1);
  const antenna =
    strokePath(`M${x + width / 2} ${top}v-60`, colors[0] ?? '', 2.5) +
    drawGlow(x + width / 2, top - 60, 10, '#ff5c7a', 1);
  const windows = repeatMarkup(Math.floor((WATER_Y - top - 14) / 15), (row) => {
    const litShare = random(0.05, 0.85);
    return repeatMarkup(columnCount, (column) =>
      fillPath(
        createRectPath(x + (width - columnCount * 11) / 2 + 2.5 + column * 11, top + 12 + row * 15, 6, 8),
        lightColor,
        lightOpacity * (random(0, 1) < litShare ? random(0.55, 1) : 0.07),
      ),
    );
  });
  return (
    (random(0, 1) < 0.3 ? antenna : '') +
    fillVerticalGradient(outline, top, WATER_Y, colors) +
    fillPath(createRectPath(x + width - 5, top, 5, WATER_Y - top), '#b9a6ff', 0.14) +
    windows
  );
}

function drawSkyline(random: Random, averageTop: number, colors: string[], lightOpacity: number): string {
  return repeatMarkup(13, (index) =>
    drawBuilding(
      random,
      index * 74 - random(5, 35),
      averageTop + random(-85, 85),
      random(54, 84),
      colors,
      lightOpacity,
    ),
  );
}

function drawTower(): string {
  return [
    drawGlow(330, 330, 170, '#5fd4ff', 0.4),
    fillVerticalGradient(
      'M330 150L335 270L350 290V340L366 360V430L382 450V880H278V450L294 430V360L310 340V290L325 270Z',
      150,
      700,
      ['#c8f3ff', '#3d62c4', '#25246e', '#2a1f66'],
    ),
    strokePath('M311 292h38M295 362h70M279 452h102', '#b8f1ff', 3),
    repeatMarkup(7, (index) =>
      strokePath(`M${291 + index * 13} ${305 + Math.abs(index - 3) * 54}V860`, '#ffe2a6', 2.2, 0.6),
    ),
  ].join('');
}

function drawBridge(): string {
  const hangers = repeatMarkup(31, (index) => {
    const x = index * 30;
    const y = x < 660 ? 846 - 190 * (x / 660) ** 2 : 846 - 190 * ((1140 - x) / 480) ** 2;
    return (
      strokePath(`M${x} ${y}V850`, '#ff9a7a', 1.2, 0.7) +
      drawGlow(x, y, 15, '#ffd488', 0.9) +
      drawCircle(x, y, 2.4, '#fff6dc')
    );
  });
  return (
    hangers +
    strokePath('M0 846Q330 846 660 656Q780 751 900 798', '#ff8a6b', 3) +
    fillVerticalGradient('M648 640h24l6 240h-36Z', 640, 880, ['#ff8a6b', '#a12c5c']) +
    fillPath(createRectPath(0, 848, 900, 13), '#150d38') +
    strokePath('M0 847H900', '#ffc97a', 2.5)
  );
}

export function drawCity(): Scene {
  const random = createRandom(8);
  const city = [
    drawBand(900, 0, WATER_Y, ['#060a2b', '#141a5c', '#46298c', '#c2479a', '#ff9478']),
    drawStars(random, 900, 480, 240),
    drawGlow(680, 220, 260, '#a9b8ff', 0.55),
    drawCircle(680, 220, 58, '#fff6e0'),
    drawCircle(660, 204, 13, '#e9dcc8') +
      drawCircle(700, 240, 9, '#e9dcc8') +
      drawCircle(668, 248, 6, '#e9dcc8'),
    repeatMarkup(9, () =>
      drawStreak([random(0, 900), random(250, 440)], random(240, 420), random(8, 18), '#a786e8', 0.2),
    ),
    drawSkyline(random, 560, ['#4f3399', '#b04b9e'], 0.35),
    drawTower(),
    drawSkyline(random, 640, ['#25206c', '#61308c'], 0.75),
    drawSkyline(random, 765, ['#0e1040', '#221653'], 1),
    drawBridge(),
  ].join('');
  const markup = [
    city,
    `<filter id="reflection"><feGaussianBlur stdDeviation="2 12"/></filter><g filter="url(#reflection)">${transformMarkup(`translate(0 ${WATER_Y * 1.6}) scale(1 -0.6)`, city)}</g>`,
    drawBand(900, WATER_Y, 1200, ['#1a145499', '#12124e99', '#060a2bf2']),
    repeatMarkup(420, (index) => {
      const depth = random(4, 300);
      return drawStreak(
        [(index % 10) * 94 + 10 + random(-14, 14) * (1 + depth / 150), WATER_Y + depth],
        random(14, 60),
        random(1.5, 4),
        index % 5 === 3 ? '#8fe3ff' : index % 2 ? '#ffd488' : '#ff7fae',
        0.8 - depth / 400,
      );
    }),
  ];
  return { width: 900, height: 1200, markup: markup.join('') };
}
