import {
  createRidge,
  drawBirds,
  drawCloud,
  drawMountains,
  drawPine,
  drawStars,
  drawStreak,
  drawTreeLine,
} from '../nature';
import { createRandom, drawBand, drawCircle, drawGlow, fillPath, repeatMarkup, type Scene } from '../svg';

const SKY_COLORS = ['#24177a', '#6d22a6', '#dc2f84', '#ff7a45', '#ffd166'];

/** Large, high-contrast shapes that stay legible under every effect. */
export function drawSunsetIllustration(): Scene {
  const random = createRandom(12);
  const markup = [
    drawBand(960, 0, 500, SKY_COLORS),
    drawStars(random, 960, 190, 50),
    drawGlow(590, 300, 330, '#ffc65c', 0.75),
    drawCircle(590, 290, 112, '#fff4cc'),
    drawCloud(random, [800, 190], 190, ['#ffb199', '#f2558c']),
    drawBirds(random, [370, 165], 3, '#2a0f5c'),
    drawMountains(random, {
      ridge: [
        [-20, 390],
        [80, 320],
        [120, 345],
        [265, 185],
        [430, 385],
        [490, 345],
        [610, 450],
        [790, 300],
        [890, 385],
        [980, 340],
      ],
      base: 540,
      colors: ['#a53fe0', '#7e26cf', '#c43bb0'],
      shadowColor: '#3a128c',
      lightX: 590,
    }),
    drawMountains(random, {
      ridge: createRidge(960, [450, 415, 490, 455, 525, 538, 520, 450, 480, 420]),
      base: 542,
      colors: ['#48148f', '#341075'],
      shadowColor: '#1d0a52',
      lightX: 590,
    }),
    drawBand(960, 538, 720, ['#ff9a56', '#d9348a', '#4a2bb0', '#0e7fc0']),
    repeatMarkup(9, (index) =>
      drawStreak(
        [590 + random(-20, 20), 552 + index * 16],
        240 - index * 17 + random(-40, 40),
        8,
        '#fff4cc',
        1 - index * 0.07,
      ),
    ),
    fillPath('M0 610Q170 600 400 720H0ZM960 640Q850 650 740 720H960Z', '#12062e'),
    drawPine(random, [58, 640], 260, '#12062e'),
    drawPine(random, [148, 650], 185, '#12062e'),
    drawPine(random, [218, 670], 125, '#12062e'),
    drawPine(random, [912, 670], 190, '#12062e'),
    drawPine(random, [848, 690], 120, '#12062e'),
  ];
  return { width: 960, height: 720, markup: markup.join('') };
}

export function drawSunset(): Scene {
  const random = createRandom(5);
  const drawRange = (elevations: number[], colors: string[], shadowColor: string): string =>
    drawMountains(random, {
      ridge: createRidge(900, elevations),
      base: Math.max(...elevations) + 170,
      colors,
      shadowColor,
      lightX: 540,
    });
  const markup = [
    drawBand(900, 0, 720, ['#1b1660', ...SKY_COLORS.slice(1)]),
    drawStars(random, 900, 300, 170),
    drawGlow(540, 560, 520, '#ffc266', 0.8),
    repeatMarkup(16, () =>
      drawStreak(
        [random(0, 900), random(300, 520)],
        random(180, 420),
        random(4, 13),
        '#ffc2a1',
        random(0.15, 0.4),
      ),
    ),
    drawCircle(540, 545, 100, '#fff4cc'),
    drawCloud(random, [170, 340], 270, ['#c4459f', '#ff9783']),
    drawCloud(random, [770, 420], 220, ['#ee5a88', '#ffb98a']),
    drawBirds(random, [310, 450], 5, '#47156b'),
    drawRange([610, 560, 630, 590, 650, 625, 640, 555, 600, 570], ['#ea5f8a', '#ffa877'], '#c43f8e'),
    drawRange([660, 500, 690, 665, 740, 610, 690], ['#a333a8', '#cf4898', '#fb8087'], '#5f1c94'),
    drawRange([790, 730, 800, 760, 830, 770, 785, 700, 760], ['#67209c', '#c8449a'], '#3d1380'),
    drawTreeLine(random, {
      width: 900,
      base: 1060,
      treeHeight: 42,
      colors: ['#4a1787', '#a03597'],
      getY: (x) => 900 - 40 * Math.cos(x / 170),
    }),
    drawTreeLine(random, {
      width: 900,
      base: 1200,
      treeHeight: 80,
      colors: ['#2d0f63', '#66238a'],
      getY: (x) => 1010 + 48 * Math.sin(x / 200),
    }),
    drawTreeLine(random, {
      width: 900,
      base: 1200,
      treeHeight: 130,
      colors: ['#12062e', '#0c0422'],
      getY: (x) => 1150 - 45 * Math.cos(x / 160),
    }),
    drawPine(random, [70, 1180], 470, '#0c0422'),
    drawPine(random, [835, 1200], 380, '#0c0422'),
  ];
  return { width: 900, height: 1200, markup: markup.join('') };
}
