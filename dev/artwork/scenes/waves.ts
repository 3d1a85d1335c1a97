import { drawBirds, drawCloud, drawSailboat, drawStars, drawStreak } from '../nature';
import {
  createPolyline,
  createRandom,
  createRectPath,
  clipMarkup,
  drawBand,
  drawCircle,
  drawGlow,
  fillPath,
  fillVerticalGradient,
  repeatMarkup,
  strokePath,
  transformMarkup,
  type Point,
  type Scene,
} from '../svg';

export const WAVES_DURATION_SECONDS = 12;

const HORIZON_Y = 410;
const WAVE_COUNT = 6;
const BOAT_WAVE_INDEX = 2;

/** Each palette lists the color by day, at sunset and at dusk. */
const PALETTES = {
  zenith: ['#1f8fe0', '#5b3aa8', '#0b0f3d'],
  sky: ['#74cbf2', '#ee5f8c', '#3d2585'],
  horizon: ['#eafaf2', '#ffc36b', '#e0608c'],
  cloud: ['#ffffff', '#ffc9a8', '#7a55ad'],
  farWater: ['#3cc4dc', '#d9679c', '#5a3a9e'],
  nearWater: ['#075c9e', '#2c2a85', '#090d38'],
} as const;

function mixColors(from: string, to: string, amount: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const start = parseInt(from.slice(offset, offset + 2), 16);
    const end = parseInt(to.slice(offset, offset + 2), 16);
    return Math.round(start + (end - start) * amount)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

function getColor(name: keyof typeof PALETTES, progress: number): string {
  const [day, sunset, dusk] = PALETTES[name];
  return progress < 0.5 ? mixColors(day, sunset, progress * 2) : mixColors(sunset, dusk, progress * 2 - 1);
}

function getWaveY(index: number, x: number, seconds: number): number {
  const angle = x / (34 + index * 20) - seconds * (1.5 + index * 0.12) + index * 2;
  return (
    445 +
    index * 26 +
    index ** 2 * 4 +
    (3 + index * 3.6) * (Math.sin(angle) + 0.35 * Math.sin(angle * 1.9 + seconds))
  );
}

function drawWave(index: number, seconds: number): string {
  const progress = seconds / WAVES_DURATION_SECONDS;
  const crest = createPolyline(
    Array.from({ length: 161 }, (_, step): Point => [step * 8, getWaveY(index, step * 8, seconds)]),
  );
  const colors = [index, index + 2.6].map((depth) =>
    mixColors(getColor('farWater', progress), getColor('nearWater', progress), depth / (WAVE_COUNT + 2)),
  );
  const top = getWaveY(index, 0, 0) - 10;
  const boatX = 180 + progress * 620;
  const boatY = getWaveY(index, boatX, seconds);
  const boat =
    index === BOAT_WAVE_INDEX
      ? transformMarkup(
          `translate(${boatX} ${boatY - 2}) rotate(${(getWaveY(index, boatX + 30, seconds) - boatY) * 1.5})`,
          drawSailboat(),
        )
      : '';
  return (
    boat +
    fillVerticalGradient(`${crest}V720H0Z`, top, top + 90, colors) +
    strokePath(crest, getColor('cloud', progress), 1.5 + index * 0.5, 0.7)
  );
}

function drawLighthouse(progress: number): string {
  const tower = 'M1128 350L1137 230H1163L1172 350Z';
  const rockColor = getColor('nearWater', progress);
  return [
    drawGlow(1150, 216, 170, '#ffe9a3', progress ** 2),
    fillPath(tower, '#fff4e4'),
    clipMarkup(
      tower,
      fillPath(createRectPath(1120, 252, 60, 24) + createRectPath(1120, 300, 60, 24), '#f8574f'),
    ),
    fillPath(createRectPath(1140, 206, 20, 22), '#ffe28a'),
    fillPath('M1133 207L1150 188L1167 207ZM1130 226h40v6h-40Z', rockColor),
    fillPath('M1000 470L1040 412L1074 398L1100 350L1190 340L1230 362L1280 354V470Z', rockColor),
  ].join('');
}

/** A sailboat crosses the sea while day turns to dusk. */
export function drawWavesFrame(seconds: number): Scene {
  const random = createRandom(7);
  const progress = seconds / WAVES_DURATION_SECONDS;
  const sunY = 110 + progress * 350;
  const cloudColors = [
    getColor('cloud', progress),
    mixColors(getColor('cloud', progress), getColor('sky', progress), 0.5),
  ];
  const markup = [
    drawBand(1280, 0, HORIZON_Y, [
      getColor('zenith', progress),
      getColor('sky', progress),
      getColor('horizon', progress),
    ]),
    `<g opacity="${Math.max(0, progress * 2 - 1)}">${drawStars(random, 1280, 300, 130)}</g>`,
    drawGlow(720, sunY, 300, '#ffe9ad', 0.75),
    drawCircle(720, sunY, 58, '#fff6d6'),
    drawCloud(random, [260 - seconds * 9, 190], 260, cloudColors),
    drawCloud(random, [1040 - seconds * 12, 130], 190, cloudColors),
    drawBirds(random, [340 + seconds * 60, 250 - seconds * 9], 4, getColor('nearWater', progress)),
    drawBand(1280, HORIZON_Y, 720, [getColor('farWater', progress), getColor('nearWater', progress)]),
    repeatMarkup(8, (index) =>
      drawStreak(
        [720 + 16 * Math.sin(seconds * 2 + index * 2), 414 + index * 4],
        random(70, 190),
        2,
        '#fff6d6',
        0.8,
      ),
    ),
    drawLighthouse(progress),
    repeatMarkup(WAVE_COUNT, (index) => drawWave(index, seconds)),
  ];
  return { width: 1280, height: 720, markup: markup.join('') };
}
