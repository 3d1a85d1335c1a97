import {
  clipMarkup,
  createRandom,
  createRectPath,
  drawBand,
  drawCircle,
  drawEllipse,
  drawGlow,
  fillLinearGradient,
  fillPath,
  fillVerticalGradient,
  mirrorMarkup,
  repeatMarkup,
  strokePath,
  transformMarkup,
  type Random,
  type Scene,
} from '../svg';
import { drawCloud, drawFrond, drawStreak } from '../nature';

const SIZE = { width: 900, height: 1200 };
const HAIR_COLOR = '#2b1620';
const FACE =
  'M450 290C545 290 590 360 588 465C587 570 525 668 450 668C375 668 313 570 312 465C310 360 355 290 450 290Z';
const SWEATER =
  'M372 770C315 808 232 812 196 886C162 960 146 1090 134 1200H766C754 1090 738 960 704 886C668 812 585 808 528 770Q450 860 372 770Z';

function drawCurls(random: Random): string {
  const outline = repeatMarkup(26, (index) => {
    const angle = (index / 26) * Math.PI * 2;
    return drawCircle(450 + Math.cos(angle) * 196, 452 + Math.sin(angle) * 222, random(44, 60), HAIR_COLOR);
  });
  const highlights = repeatMarkup(130, (index) => {
    const angle = index * 2.4;
    const distance = Math.sqrt(0.3 + index / 130);
    return transformMarkup(
      `translate(${450 + Math.cos(angle) * 192 * distance} ${452 + Math.sin(angle) * 214 * distance}) rotate(${(angle * 180) / Math.PI + random(-40, 40)})`,
      strokePath('M0-15a17 17 0 0 1 0 30', '#6a3a38', 3.5, random(0.3, 0.8)),
    );
  });
  return outline + drawEllipse([450, 452], [200, 225], HAIR_COLOR) + highlights;
}

function drawEye(): string {
  const opening = 'M361 470Q388 438 420 472Q390 486 361 470Z';
  return [
    strokePath('M362 454Q390 432 417 456', '#a8603f', 2.5, 0.6),
    fillPath(opening, '#fff7ee'),
    clipMarkup(opening, drawCircle(392, 465, 15, '#5a2e1c') + drawCircle(392, 465, 8, '#1d0f14')),
    fillPath('M349 460L362 464Q390 434 422 473Q390 445 361 473Z', '#1d0f14'),
    fillPath('M348 428Q380 398 422 416Q426 426 418 426Q382 412 348 428Z', HAIR_COLOR),
    drawGlow(368, 540, 62, '#ee6a5c', 0.65),
    [
      [372, 518],
      [388, 526],
      [402, 516],
      [380, 536],
      [360, 528],
    ]
      .map(([x = 0, y = 0]) => drawCircle(x, y, 1.9, '#94502f', 0.6))
      .join(''),
  ].join('');
}

function drawHead(): string {
  return [
    mirrorMarkup(
      450,
      drawEllipse([310, 492], [22, 36], '#c47c52') + strokePath('M308 524a27 31 0 1 0 1 0', '#ffd166', 7),
    ),
    fillLinearGradient(FACE, { from: [330, 400], to: [600, 560], colors: ['#e6a777', '#d99466', '#c47c52'] }),
    clipMarkup(FACE, mirrorMarkup(450, drawEye())),
    drawCircle(397, 460, 3.6, '#fff') + drawCircle(513, 460, 3.6, '#fff'),
    fillPath('M458 470Q461 510 474 532Q470 548 450 548Q466 530 458 470Z', '#b56c45', 0.5),
    strokePath('M429 537Q436 542 440 541Q450 549 460 541Q464 542 471 537', '#9a5535', 3.5),
    fillPath(
      'M397 578Q425 576 440 571Q450 576 460 571Q475 576 503 578Q484 625 450 625Q416 625 397 578Z',
      '#bb3f45',
    ),
    fillPath('M405 582Q450 589 495 582Q478 607 450 607Q422 607 405 582Z', '#fffaf2'),
    mirrorMarkup(450, strokePath('M391 582Q392 574 398 571', '#a8603f', 2.5, 0.7)),
    fillPath(
      'M300 462C286 330 350 262 450 262C560 262 616 340 600 462Q574 440 574 404Q538 396 532 362Q500 356 492 326Q470 362 428 360Q404 390 360 386Q346 416 326 420Q322 450 300 462Z',
      HAIR_COLOR,
    ),
    strokePath(
      'M470 312Q450 342 416 338M400 340Q384 366 352 362M516 318Q524 344 550 348M566 366Q570 388 588 394',
      '#6a3a38',
      3.5,
      0.7,
    ),
    transformMarkup(
      'translate(578 338)',
      repeatMarkup(6, (index) =>
        transformMarkup(`rotate(${index * 60})`, drawEllipse([0, -27], [16, 25], '#fff4e4')),
      ) + drawCircle(0, 0, 13, '#ffb627'),
    ),
  ].join('');
}

/** The subject on a transparent background. Its alpha channel is the segmentation mask. */
export function drawPerson(): Scene {
  const headTransform = 'translate(0 26) rotate(-5 450 660)';
  const knit = repeatMarkup(36, (index) =>
    strokePath(
      `M${150 + index * 17.2} 770Q${110 + index * 19.4} 960 ${95 + index * 20.3} 1200`,
      '#c9761a',
      2.5,
      0.22,
    ),
  );
  const markup = [
    transformMarkup(headTransform, drawCurls(createRandom(4))),
    fillVerticalGradient('M392 620H508V735Q512 765 545 780L450 880L355 780Q388 765 392 735Z', 670, 810, [
      '#a9633f',
      '#d08a5d',
      '#dc9a6b',
    ]),
    fillLinearGradient(SWEATER, {
      from: [200, 800],
      to: [720, 1200],
      colors: ['#ffc93f', '#f7ab26', '#e58a1c'],
    }),
    clipMarkup(
      SWEATER,
      knit + mirrorMarkup(450, fillPath('M268 980Q288 1100 280 1200H256Q272 1100 268 980Z', '#b9651a', 0.55)),
    ),
    strokePath('M362 782Q450 884 538 782', '#e8961f', 30),
    strokePath('M392 746Q450 836 508 746', '#ffe08f', 2.5) + drawCircle(450, 797, 8, '#16a3a3'),
    transformMarkup(headTransform, drawHead()),
  ];
  return { ...SIZE, markup: markup.join('') };
}

function drawHouse(random: Random, x: number, y: number, color: string): string {
  const width = random(56, 80);
  const windows = repeatMarkup(4, (index) =>
    fillPath(
      `M${x + width * (0.2 + (index % 2) * 0.42)} ${y + 34 + Math.floor(index / 2) * 32}v-13a5 5 0 0 1 10 0v13Z`,
      '#33708c',
    ),
  );
  return (
    fillPath(createRectPath(x, y, width, 130), color) +
    fillPath(createRectPath(x + width - 12, y, 12, 130), '#7a4a6a', 0.16) +
    fillPath(`M${x - 5} ${y + 2}l14-18h${width - 18}l14 18Z`, '#d9694a') +
    windows
  );
}

function drawBlossoms(random: Random): string {
  return repeatMarkup(620, (index) => {
    const x = random(-20, 920);
    const y = random(0, 1) ** 1.5 * (40 + (Math.abs(x - 480) / 450) ** 2 * 300) - 10;
    const isLeaf = index < 340;
    const flower =
      repeatMarkup(3, (petal) =>
        transformMarkup(
          `rotate(${petal * 120})`,
          drawEllipse([0, -8], [8, 10], index % 2 ? '#e8388a' : '#ff7ab0'),
        ),
      ) + drawCircle(0, 0, 2.4, '#fff2c2');
    return transformMarkup(
      `translate(${x} ${y}) rotate(${random(0, 360)}) scale(${random(0.7, 1.2)})`,
      isLeaf ? fillPath('M0 0Q20-18 46 0Q20 18 0 0Z', index % 2 ? '#1b6b52' : '#38925f') : flower,
    );
  });
}

export function drawPortrait(): Scene {
  const random = createRandom(9);
  const wallColors = ['#fff3df', '#ffc9a3', '#f9a99a', '#ffe29c', '#d8efe9'];
  const markup = [
    drawBand(900, 0, 620, ['#45b0e6', '#a5e0f2', '#fff0d9']),
    drawCloud(random, [810, 560], 190, ['#ffffff', '#e0f2f2']),
    drawBand(900, 620, 1200, ['#1f94c9', '#35c6cf', '#8be6d6']),
    repeatMarkup(80, () =>
      drawStreak([random(400, 900), random(626, 900)], random(20, 70), 3, '#ffffff', 0.5),
    ),
    fillVerticalGradient('M0 430Q220 450 440 720V1000H0Z', 430, 900, ['#74b98a', '#37876c']),
    repeatMarkup(24, (index) =>
      drawHouse(
        random,
        (index % 4) * 72 - random(0, 36),
        470 + Math.floor(index / 4) * 76 + (index % 4) * 26 + random(-10, 10),
        wallColors[(index * 3) % 5] ?? '',
      ),
    ),
    repeatMarkup(14, (index) =>
      fillPath(`M${index * 70 - 20} 930h30q-10 30 4 90q10 40-8 80h-22q-18-40-8-80q14-60 4-90Z`, '#f6e3cc'),
    ),
    drawBand(900, 900, 936, ['#fffaf0', '#ecd3b8']),
    drawBand(900, 1096, 1200, ['#f6e3cc', '#dfb895']),
    mirrorMarkup(
      450,
      repeatMarkup(5, (index) =>
        transformMarkup(
          `translate(-20 1220) rotate(${-88 + index * 16})`,
          drawFrond(340 - index * 25, index % 2 ? '#1b6b52' : '#38925f'),
        ),
      ),
    ),
    drawBlossoms(random),
    drawPerson().markup,
  ];
  return { ...SIZE, markup: markup.join('') };
}
