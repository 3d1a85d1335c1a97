import {
  clipMarkup,
  createRectPath,
  drawCircle,
  drawGlow,
  fillLinearGradient,
  fillPath,
  fillVerticalGradient,
  transformMarkup,
  type Scene,
} from './svg';

const SIZE = 1024;
const POCKET =
  'M262 520H762Q792 520 792 550V668Q792 752 716 788L562 858Q512 880 462 858L308 788Q232 752 232 668V550Q232 520 262 520Z';
const STITCHES = 'M284 580V664Q284 718 334 742L480 808Q512 822 544 808L690 742Q740 718 740 664V580';
const PHOTO_TRANSFORM = 'rotate(9 512 520)';
const PHOTO_FRAME = 'M356 170H638Q694 170 694 226V660H300V226Q300 170 356 170Z';
const PHOTO_WINDOW = 'M360 198H634Q666 198 666 230V640H328V230Q328 198 360 198Z';
const FAR_MOUNTAINS = 'M320 470L420 342Q432 328 444 342L540 462L588 412Q598 402 608 412L680 490V640H320Z';

function drawStitches(color: string): string {
  return `<path d="${STITCHES}" fill="none" stroke="${color}" stroke-width="15" stroke-linecap="round" stroke-dasharray="30 33.4"/>`;
}

function drawMark(): string {
  const artwork = [
    fillVerticalGradient(PHOTO_WINDOW, 198, 480, ['#7c3aed', '#f43f7e', '#ffb347']),
    drawCircle(572, 306, 50, '#fff3c9'),
    fillVerticalGradient(FAR_MOUNTAINS, 330, 560, ['#5b21b6', '#1e1060']),
  ].join('');
  return [
    transformMarkup(
      PHOTO_TRANSFORM,
      fillVerticalGradient(PHOTO_FRAME, 420, 560, ['#ffffff', '#c9d8e8']) + clipMarkup(PHOTO_WINDOW, artwork),
    ),
    fillLinearGradient(POCKET, {
      from: [380, 500],
      to: [620, 900],
      colors: ['#38bdf8', '#0ea5e9', '#0277bd'],
    }),
    clipMarkup(POCKET, fillPath(createRectPath(232, 520, 560, 10), '#bae6fd', 0.7)),
    drawStitches('#e0f5ff'),
  ].join('');
}

function createIcon(markup: string, scale: number, background = ''): Scene {
  return {
    width: SIZE,
    height: SIZE,
    markup: background + transformMarkup(`translate(512 512) scale(${scale}) translate(-512 -514)`, markup),
  };
}

/** Keeps the mark inside Android's safe zone, a circle of 66 dp in 108 dp. */
const SAFE_ZONE_SCALE = 0.68;

export function drawAppIcon(): Scene {
  const background =
    fillVerticalGradient(createRectPath(0, 0, SIZE, SIZE), 0, SIZE, ['#0d2338', '#0a0a0a']) +
    drawGlow(512, 600, 600, '#0ea5e9', 0.4);
  return createIcon(drawMark(), 1.04, background);
}

export function drawAdaptiveIcon(): Scene {
  return createIcon(drawMark(), SAFE_ZONE_SCALE);
}

export function drawSplashIcon(): Scene {
  return createIcon(drawMark(), 0.85);
}

export function drawMonochromeIcon(): Scene {
  const photo =
    fillPath(PHOTO_FRAME, '#fff') +
    fillPath(PHOTO_WINDOW, '#000') +
    drawCircle(572, 306, 50, '#fff') +
    fillPath(FAR_MOUNTAINS, '#fff');
  const mask =
    transformMarkup(PHOTO_TRANSFORM, photo) +
    fillPath(createRectPath(200, 496, 624, 60), '#000') +
    fillPath(POCKET, '#fff') +
    drawStitches('#000');
  return createIcon(
    `<mask id="mark">${mask}</mask><rect width="${SIZE}" height="${SIZE}" fill="#fff" mask="url(#mark)"/>`,
    SAFE_ZONE_SCALE,
  );
}
