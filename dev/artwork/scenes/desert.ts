import { drawBirds, drawStreak } from '../nature';
import {
  clipMarkup,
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
  type Scene,
} from '../svg';

function drawBalloon(colors: [string, string]): string {
  const createEnvelope = (radius: number): string =>
    `M0-80C${radius * 1.35}-80 ${radius * 1.25} 10 ${radius * 0.22} 72H${-radius * 0.22}C${-radius * 1.25} 10 ${-radius * 1.35}-80 0-80Z`;
  return [
    strokePath('M-14 72L-9 94M14 72L9 94', '#5a2a35', 1.5),
    fillPath('M-11 92h22l-2 16h-18Z', '#6b3236'),
    [70, 56, 36, 13]
      .map((radius, index) => fillPath(createEnvelope(radius), index % 2 ? colors[1] : colors[0]))
      .join(''),
    clipMarkup(createEnvelope(70), drawGlow(70, 30, 140, '#4a1d55', 0.7)),
  ].join('');
}

function drawCactus(): string {
  return (
    strokePath('M0 0V-230M0-80H-26Q-56-80-56-112V-165M0-115H24Q52-115 52-145V-190', '#27413f', 32) +
    strokePath('M-8 0V-232M-64-112V-167M45-148V-192', '#6f8f5c', 4) +
    strokePath('M4 0V-234M-53-112V-168M56-145V-192', '#182c30', 2.5)
  );
}

export function drawDesert(): Scene {
  const random = createRandom(3);
  const nearDune = 'M0 700C200 690 330 600 520 610C760 625 900 760 1200 720V800H0Z';
  const markup = [
    drawBand(1200, 0, 520, ['#3f8fae', '#9cc4c0', '#ffdcae', '#ffb27a']),
    drawGlow(300, 340, 480, '#fff2c4', 0.9),
    drawCircle(300, 340, 66, '#fffae6'),
    repeatMarkup(14, () =>
      drawStreak([random(0, 1200), random(90, 340)], random(200, 460), random(4, 14), '#fff3e0', 0.3),
    ),
    fillVerticalGradient(
      'M0 470L60 450L76 408H150L164 448L250 476L470 470L520 440L530 372H548L552 392H562L566 364H626L640 436L720 470L940 460L990 420L1000 352H1110L1118 390H1140L1150 430L1200 450V560H0Z',
      350,
      520,
      ['#d4807c', '#f9b588'],
    ),
    fillVerticalGradient(
      'M0 500C140 470 240 480 380 515C560 520 690 430 820 425C950 440 1050 520 1200 505V800H0Z',
      420,
      640,
      ['#ffc47e', '#f08a4b'],
    ),
    fillVerticalGradient(
      'M820 425C760 480 930 520 800 600L760 700H1200V505C1050 520 950 440 820 425Z',
      425,
      680,
      ['#b44f55', '#dd7555'],
    ),
    fillVerticalGradient(
      'M0 590C110 570 180 520 270 515C420 530 560 630 800 640C960 640 1080 590 1200 600V800H0Z',
      510,
      760,
      ['#ffb565', '#e06a38'],
    ),
    fillVerticalGradient(
      'M270 515C220 570 380 590 250 700L900 760L800 640C560 630 420 530 270 515Z',
      515,
      720,
      ['#993e50', '#c85a47'],
    ),
    fillVerticalGradient(nearDune, 600, 800, ['#ffa654', '#dc5f30']),
    clipMarkup(
      nearDune,
      repeatMarkup(24, (index) =>
        strokePath(`M${-160 + index * 30} 810q60-40 110-70t70-60t70-80`, '#b8462c', 1.6, 0.25),
      ),
    ),
    fillVerticalGradient('M520 610C450 670 680 700 520 800H1200V720C900 760 760 625 520 610Z', 610, 800, [
      '#85334c',
      '#522346',
    ]),
    drawEllipse([1090, 772], [90, 8], '#331736', 0.5),
    transformMarkup('translate(1030 765)', drawCactus()),
    transformMarkup('translate(930 775) scale(-0.42 0.42)', drawCactus()),
    transformMarkup('translate(760 190) scale(1.15)', drawBalloon(['#e8493f', '#fff0d4'])),
    transformMarkup('translate(570 255) scale(0.48)', drawBalloon(['#1f8a9a', '#ffe3a8'])),
    transformMarkup('translate(940 275) scale(0.3)', drawBalloon(['#f29b38', '#fff0d4'])),
    drawBirds(random, [110, 220], 3, '#6d5565'),
  ];
  return { width: 1200, height: 800, markup: markup.join('') };
}
