import {
  createRidge,
  drawBirds,
  drawCloud,
  drawMountains,
  drawPine,
  drawStreak,
  drawTreeLine,
} from '../nature';
import {
  createRandom,
  drawBand,
  drawCircle,
  drawGlow,
  fillPath,
  repeatMarkup,
  strokePath,
  transformMarkup,
  type Scene,
} from '../svg';

const SHORE_Y = 560;

function drawCanoe(): string {
  return [
    fillPath('M-20-8Q-22-42-6-44Q10-42 10-8Z', '#ffc44d'),
    drawCircle(-6, -52, 8, '#b9744c'),
    fillPath('M-22-54L-13-58Q-6-68 2-58L10-54Z', '#fff3dc'),
    fillPath('M-92-22Q-60-9 0-10Q60-9 92-22Q90 2 62 6H-62Q-90 2-92-22Z', '#ee4f3a'),
    strokePath('M-92-22Q-60-9 0-10Q60-9 92-22', '#ffd9b8', 2.5),
    strokePath('M14-44L-18 12', '#5b3526', 3),
    strokePath('M-2-34L7-28', '#e9a52c', 6),
  ].join('');
}

export function drawLake(): Scene {
  const random = createRandom(21);
  const landscape = [
    drawBand(1200, 0, SHORE_Y, ['#0c7088', '#35aeb0', '#a9e6d2', '#fff0c9']),
    drawGlow(790, 200, 380, '#fff6d6', 0.75),
    drawCircle(790, 190, 50, '#fffbe8'),
    drawCloud(random, [220, 190], 230, ['#f2fff7', '#8fdccf']),
    drawCloud(random, [1000, 240], 190, ['#ffffff', '#b5ead8']),
    drawMountains(random, {
      ridge: createRidge(1200, [350, 280, 370, 320, 390, 350, 380, 315, 370, 290, 360]),
      base: SHORE_Y,
      colors: ['#72c2c0', '#cdeedb'],
      shadowColor: '#4ba5b0',
      lightX: 790,
    }),
    drawMountains(random, {
      ridge: [
        [-20, 420],
        [130, 340],
        [200, 375],
        [330, 245],
        [395, 295],
        [520, 140],
        [720, 400],
        [770, 420],
        [910, 270],
        [1040, 410],
        [1120, 365],
        [1220, 430],
      ],
      base: SHORE_Y,
      colors: ['#3e9ca6', '#2f8f9b', '#9fdccb'],
      shadowColor: '#14607f',
      lightX: 1300,
      snowLine: 315,
    }),
    drawTreeLine(random, {
      width: 1200,
      base: SHORE_Y,
      treeHeight: 24,
      colors: ['#2b8c89', '#6cc2ae'],
      getY: (x) => 522 - 22 * Math.cos(x / 120),
    }),
    drawTreeLine(random, {
      width: 1200,
      base: SHORE_Y,
      treeHeight: 52,
      colors: ['#0d5a5e', '#0f6664'],
      getY: (x) => Math.min(SHORE_Y, 572 - Math.abs(x - 640) ** 1.5 / 135),
    }),
  ].join('');
  const markup = [
    landscape,
    transformMarkup(`translate(0 ${SHORE_Y * 1.75}) scale(1 -0.75)`, landscape),
    drawBand(1200, SHORE_Y, 900, ['#3fd0c066', '#0f9aa08c', '#05485ee6']),
    strokePath(`M0 ${SHORE_Y}H1200`, '#d9fff0', 2, 0.7),
    repeatMarkup(260, (index) =>
      drawStreak(
        [random(0, 1200), SHORE_Y + random(4, 340)],
        random(30, 190),
        random(1, 4),
        index % 3 ? '#2aa5a8' : '#d9fff0',
        random(0.2, 0.55),
      ),
    ),
    drawBirds(random, [620, 130], 4, '#0b4f60'),
    transformMarkup('translate(720 730) scale(1 -0.7)', drawCanoe(), 0.25),
    drawStreak([720, 727], 260, 4, '#e6fff6', 0.8),
    transformMarkup('translate(720 720)', drawCanoe()),
    drawPine(random, [170, 860], 340, '#063c45'),
    fillPath('M0 790Q180 780 400 900H0ZM1200 830Q1080 835 960 900H1200Z', '#042b35'),
    drawPine(random, [55, 850], 540, '#042b35'),
    drawPine(random, [262, 880], 180, '#042b35'),
    drawPine(random, [1155, 880], 360, '#042b35'),
  ];
  return { width: 1200, height: 900, markup: markup.join('') };
}
