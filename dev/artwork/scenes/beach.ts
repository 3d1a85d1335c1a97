import { drawBirds, drawCloud, drawFrond, drawSailboat, drawStreak } from '../nature';
import {
  createPolyline,
  createRandom,
  drawBand,
  drawCircle,
  drawEllipse,
  drawGlow,
  fillPath,
  fillVerticalGradient,
  repeatMarkup,
  strokePath,
  transformMarkup,
  type Point,
  type Random,
  type Scene,
} from '../svg';

const HORIZON_Y = 450;

function createShoreline(offset: number): string {
  const points = Array.from({ length: 151 }, (_, index): Point => {
    const x = index * 8;
    return [x, 610 + offset + x * 0.13 + 16 * Math.sin(x / 95 + offset / 50) + 5 * Math.sin(x / 31 + offset)];
  });
  return createPolyline(points);
}

function drawPalm(random: Random, base: Point, crown: Point, frondLength: number): string {
  const trunk = `M${base[0]} ${base[1]}Q${base[0] + 10} ${crown[1] + 220} ${crown[0]} ${crown[1]}`;
  const fronds = repeatMarkup(10, (index) =>
    transformMarkup(
      `scale(${index % 2 ? -1 : 1} 1) rotate(${52 - Math.floor(index / 2) * 29 + random(-8, 8)})`,
      drawFrond(frondLength * random(0.85, 1.1), ['#0d5a4a', '#17805a', '#35a062'][index % 3] ?? ''),
    ),
  );
  return [
    strokePath(trunk, '#94613f', frondLength * 0.11),
    `<path d="${trunk}" fill="none" stroke="#6d4430" stroke-width="${frondLength * 0.11}" stroke-dasharray="3 15"/>`,
    transformMarkup(
      `translate(${crown[0]} ${crown[1]})`,
      fronds + drawCircle(-12, 14, 13, '#5b3826') + drawCircle(12, 16, 12, '#74492e'),
    ),
  ].join('');
}

function drawParasol(): string {
  const panels = repeatMarkup(6, (index) => {
    const left = -132 + index * 44;
    const right = left + 44;
    return fillPath(
      `M0-250Q${left * 0.8}-245 ${left}-175Q${left + 22}-158 ${right}-175Q${right * 0.8}-245 0-250Z`,
      index % 2 ? '#fff8ec' : '#f8574f',
    );
  });
  return strokePath('M0 0V-260', '#7a5138', 6) + panels;
}

export function drawBeach(): Scene {
  const random = createRandom(6);
  const markup = [
    drawBand(1200, 0, HORIZON_Y, ['#1685dc', '#55bdf2', '#dcf6f7']),
    drawGlow(960, 130, 420, '#fffbe0', 0.85),
    drawCircle(960, 130, 46, '#fffef2'),
    drawCloud(random, [660, 350], 280, ['#ffffff', '#c9ecfa']),
    drawCloud(random, [1060, 290], 170, ['#ffffff', '#d6f2fa']),
    drawBirds(random, [660, 150], 4, '#ffffff'),
    fillVerticalGradient(
      'M880 451Q940 436 975 404Q1000 384 1030 412Q1060 372 1095 366Q1140 372 1200 425V451Z',
      366,
      451,
      ['#3c9fae', '#86d0d0'],
    ),
    drawBand(1200, HORIZON_Y, 900, ['#0877bd', '#12b5cf', '#63e2d3', '#b8f5dc']),
    repeatMarkup(170, () =>
      drawStreak(
        [random(0, 1200), random(455, 680)],
        random(16, 80),
        random(1, 3.5),
        '#ffffff',
        random(0.15, 0.6),
      ),
    ),
    transformMarkup('translate(790 492) scale(0.55)', drawSailboat()),
    fillVerticalGradient(`${createShoreline(26)}V900H0Z`, 600, 900, ['#fff0c9', '#f8d294']),
    strokePath(createShoreline(22), '#e3c48f', 40),
    strokePath(createShoreline(-12), '#a9f0dc', 40),
    [6, 0, -34, -72]
      .map((offset, index) =>
        strokePath(createShoreline(offset), '#ffffff', 12 - index * 3, 1 - index * 0.15),
      )
      .join(''),
    repeatMarkup(500, () => {
      const x = random(0, 1200);
      return drawCircle(x, random(680 + x * 0.13, 900), random(0.6, 1.8), '#c8965a', 0.45);
    }),
    drawEllipse([545, 832], [150, 24], '#b9814f', 0.3),
    repeatMarkup(7, (index) =>
      fillPath(`M${500 + index * 26} 812h26l-40 48h-26Z`, index % 2 ? '#fff8ec' : '#1c9bd1'),
    ),
    transformMarkup('translate(470 822) rotate(12) scale(0.92)', drawParasol()),
    drawEllipse([110, 866], [150, 20], '#b9814f', 0.3),
    drawPalm(random, [70, 850], [60, 420], 170),
    drawPalm(random, [130, 865], [270, 240], 250),
  ];
  return { width: 1200, height: 900, markup: markup.join('') };
}
