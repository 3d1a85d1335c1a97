import { execFileSync } from 'node:child_process';

import { drawFrond } from '../nature';
import {
  createRandom,
  createRectPath,
  drawBand,
  drawCircle,
  drawEllipse,
  drawGlow,
  fillPath,
  repeatMarkup,
  strokePath,
  transformMarkup,
  type Scene,
} from '../svg';
import { drawLabel } from '../text';

const NETWORK_NAME = 'Little Fern Guest';
const PASSWORD = 'flatwhite24';
const INK_COLOR = '#143d33';
const CARD = 'M150 400a300 300 0 0 1 600 0V1070q0 24-24 24H174q-24 0-24-24Z';

function drawQrCode(payload: string, x: number, y: number, size: number): string {
  // The ASCII format prints each module as two characters, "##" when it is dark.
  const rows = execFileSync('qrencode', ['--type=ASCII', '--margin=0', '--level=M', payload], {
    encoding: 'utf8',
  })
    .split('\n')
    .filter(Boolean);
  const modules = rows.map((line, row) =>
    repeatMarkup(rows.length, (column) =>
      line[column * 2] === '#' ? createRectPath(column, row, 1, 1) : '',
    ),
  );
  return transformMarkup(
    `translate(${x} ${y}) scale(${size / rows.length})`,
    fillPath(modules.join(''), INK_COLOR),
  );
}

function drawCup(): string {
  return [
    strokePath('M428 208q-12-14 0-26t0-26M452 204q-12-14 0-26t0-30M476 208q-12-14 0-26t0-26', '#c9a27a', 5),
    strokePath('M500 244a20 20 0 1 1-8 38', '#d9694a', 9),
    fillPath('M394 230H506Q506 304 450 304Q394 304 394 230Z', '#d9694a'),
    drawEllipse([450, 230], [56, 11], '#f0a084') + drawEllipse([450, 231], [48, 7], '#5b3526'),
    strokePath('M388 310H512', INK_COLOR, 7),
  ].join('');
}

export function drawCafeCard(): Scene {
  const random = createRandom(11);
  const centered = { x: 450, color: INK_COLOR, isCentered: true };
  const markup = [
    drawBand(900, 0, 1200, ['#1f5c4b', '#103a32']),
    drawGlow(200, 100, 800, '#7fc48f', 0.5),
    repeatMarkup(14, (index) =>
      transformMarkup(
        `translate(${index % 2 ? 930 : -30} ${120 + index * 72}) scale(${index % 2 ? -1 : 1} 1) rotate(${random(-60, -20)})`,
        drawFrond(random(260, 360), index % 3 ? '#2f7d57' : '#55a066'),
      ),
    ),
    drawBand(900, 1040, 1200, ['#c98d58', '#9c6238']),
    repeatMarkup(22, () =>
      strokePath(`M${random(-200, 800)} ${random(1046, 1200)}h${random(160, 500)}`, '#7a4626', 1.5, 0.3),
    ),
    transformMarkup('translate(14 12)', fillPath(CARD, '#04201b', 0.3)),
    fillPath(CARD, '#fff8ea'),
    strokePath('M174 400a276 276 0 0 1 552 0V1068H174Z', '#d9b98c', 2),
    drawCup(),
    drawLabel({ ...centered, text: 'Little Fern Café', baseline: 396, fontSize: 62, isHeading: true }),
    drawLabel({ ...centered, text: 'Scan for free Wi-Fi', baseline: 452, fontSize: 32, color: '#b04a2e' }),
    drawQrCode(`WIFI:T:WPA;S:${NETWORK_NAME};P:${PASSWORD};;`, 252, 510, 396),
    drawLabel({ ...centered, text: `Network: ${NETWORK_NAME}`, baseline: 982, fontSize: 28 }),
    drawLabel({ ...centered, text: `Password: ${PASSWORD}`, baseline: 1024, fontSize: 28 }),
    drawCircle(214, 1028, 4, '#d9694a') + drawCircle(686, 1028, 4, '#d9694a'),
  ];
  return { width: 900, height: 1200, markup: markup.join('') };
}
