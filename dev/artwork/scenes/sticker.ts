import {
  drawCircle,
  drawEllipse,
  drawGlow,
  fillPath,
  fillVerticalGradient,
  mirrorMarkup,
  strokePath,
  transformMarkup,
  type Scene,
} from '../svg';

const HEAD =
  'M400 222Q470 222 520 244Q570 160 650 128Q690 230 650 360Q672 430 716 474Q690 484 676 486Q684 506 696 520Q560 660 400 668Q240 660 104 520Q116 506 124 486Q110 484 84 474Q128 430 150 360Q110 230 150 128Q230 160 280 244Q330 222 400 222Z';

export function drawSticker(): Scene {
  const halfFace = [
    fillPath('M172 176Q226 208 250 266Q206 290 180 326Q156 250 172 176Z', '#5a2430'),
    fillPath('M206 250Q236 262 250 266Q206 290 180 326Q184 290 198 282L186 270Z', '#fff4e4'),
    fillPath('M124 486Q200 420 290 452Q372 486 384 570H401V668Q240 660 104 520Q116 506 124 486Z', '#fff4e4'),
    drawEllipse([288, 430], [26, 32], '#2e1622'),
    drawEllipse([300, 362], [22, 12], '#ffdcb0'),
    drawGlow(232, 520, 70, '#ff7d8a', 0.9),
    strokePath('M400 580Q396 616 358 604', '#2e1622', 8),
  ].join('');
  const fox = [
    `<filter id="shadow" x="-20%" y="-20%" width="140%" height="140%"><feGaussianBlur stdDeviation="14"/></filter>`,
    `<g filter="url(#shadow)" transform="translate(0 14)">${strokePath(HEAD, '#1b0f2e', 56, 0.45)}</g>`,
    strokePath(HEAD, '#ffffff', 56),
    fillVerticalGradient(HEAD, 130, 600, ['#ff9d3c', '#f2622a']),
    mirrorMarkup(400, halfFace),
    drawCircle(297, 418, 9, '#fff') + drawCircle(521, 418, 9, '#fff'),
    fillPath('M366 548Q400 534 434 548Q432 578 400 586Q368 578 366 548Z', '#2e1622'),
    drawEllipse([391, 551], [11, 4], '#fff', 0.5),
  ].join('');
  return { width: 800, height: 800, markup: transformMarkup('rotate(-7 400 400)', fox) };
}
