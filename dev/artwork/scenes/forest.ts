import { drawFrond, drawPine } from '../nature';
import {
  createRandom,
  drawBand,
  drawCircle,
  drawGlow,
  fillPath,
  fillVerticalGradient,
  mirrorMarkup,
  repeatMarkup,
  strokePath,
  transformMarkup,
  type Random,
  type Scene,
} from '../svg';

function drawDeer(color: string): string {
  const antlers = strokePath('M58-178Q40-196 38-232M46-194Q30-198 24-214M41-208Q50-216 50-230', color, 3.5);
  const body =
    'M-62-108Q-40-120-5-113Q25-112 38-124Q48-140 51-162L36-176Q48-180 56-174H70Q80-182 92-180L78-165L96-150Q97-142 88-142L76-145Q76-112 58-84L52-48L52 0H45L42-46L37-68L30-44L26 0H19L21-46L20-70Q-10-66-32-76L-42-46L-35 0H-42L-53-46L-52-62L-66-42L-66 0H-73L-76-46L-68-72Q-74-88-70-98L-80-96Q-76-110-62-108Z';
  return fillPath(body, color) + mirrorMarkup(63, antlers);
}

function drawTrunk(random: Random, x: number, base: number, width: number, colors: [string, string]): string {
  const lean = random(-16, 16);
  const branches = repeatMarkup(4, (index) => {
    const direction = index % 2 ? 1 : -1;
    return strokePath(
      `M${x + lean / 2} ${random(120, 520)}q${direction * width * 1.4} ${-width * 0.5} ${direction * width * 2.2} ${-width * 2.4}`,
      colors[0],
      width * 0.11,
    );
  });
  return (
    branches +
    fillVerticalGradient(
      `M${x - width} ${base}q${width * 0.5} -20 ${width * 0.5} -130L${x + lean - width * 0.35} 0h${width * 0.7}L${x + width * 0.5} ${base - 130}q0 110 ${width * 0.5} 130Z`,
      450,
      base,
      colors,
    )
  );
}

function drawCanopy(random: Random, depth: number, color: string): string {
  return repeatMarkup(1100, () => {
    const x = random(-20, 920);
    const y = random(0, 1) ** 1.6 * depth * (0.35 + Math.abs(x - 520) / 500) - 15;
    return transformMarkup(
      `translate(${x} ${y}) rotate(${random(20, 160)}) scale(${random(0.6, 1.3)})`,
      fillPath('M0 0Q14-13 32 0Q14 13 0 0Z', color),
    );
  });
}

function drawGround(top: number, colors: string[]): string {
  return fillVerticalGradient(
    `M0 ${top - 20}Q220 ${top + 20} 450 ${top}T900 ${top - 10}V1200H0Z`,
    top,
    top + 160,
    colors,
  );
}

export function drawForest(): Scene {
  const random = createRandom(14);
  const drawTrunks = (positions: number[], base: number, width: number, colors: [string, string]): string =>
    positions.map((x) => drawTrunk(random, x, base, width * random(0.75, 1.2), colors)).join('');
  const markup = [
    drawBand(900, 0, 900, ['#5fa673', '#bfdf9a', '#f6f4bc', '#cfe6a0']),
    repeatMarkup(22, (index) => drawPine(random, [index * 43, 860], random(260, 460), '#b3d79b')),
    drawTrunks([40, 130, 215, 320, 390, 610, 690, 790, 870], 860, 18, ['#8cc088', '#b0d597']),
    drawGlow(520, 480, 520, '#fffbd0', 0.9),
    drawCanopy(random, 380, '#86bd72'),
    drawGround(840, ['#a9d17e', '#6aab66']),
    drawTrunks([90, 270, 660, 830], 910, 34, ['#418764', '#62a26c']),
    drawCanopy(random, 270, '#438c5a'),
    drawGround(895, ['#83bc62', '#2f7850']),
    drawGlow(480, 900, 260, '#f4f7a6', 0.6),
    transformMarkup('translate(460 945) scale(1.15)', drawDeer('#173f38')),
    drawTrunks([175, 745], 1020, 56, ['#1b5646', '#1f5f47']),
    repeatMarkup(7, (index) =>
      fillVerticalGradient(
        `M${560 + index * 22} 0h${random(6, 18)}L${index * 135 + random(10, 70)} 1000h-70Z`,
        0,
        1000,
        ['#fffbd000', '#fffbd04d', '#fffbd000'],
      ),
    ),
    drawGround(1005, ['#1f5f47', '#0b332e']),
    repeatMarkup(320, () =>
      strokePath(
        `M${random(0, 900)} ${random(1010, 1060)}q2-18 ${random(-12, 12)} ${random(-50, -24)}`,
        '#1f5f47',
        2.5,
      ),
    ),
    drawTrunks([20, 890], 1200, 100, ['#0a2c2a', '#071f20']),
    drawCanopy(random, 150, '#0f3d33'),
    mirrorMarkup(
      450,
      ['#2f7d4f', '#15503c', '#0a2c2a']
        .map((color, layer) =>
          repeatMarkup(4, (index) =>
            transformMarkup(
              `translate(${190 - layer * 85} 1220) rotate(${-115 + index * 30})`,
              drawFrond(random(190, 290), color),
            ),
          ),
        )
        .join(''),
    ),
    repeatMarkup(46, () => {
      const [x, y] = [random(80, 820), random(560, 1120)];
      return drawGlow(x, y, random(6, 16), '#fff59e', 0.8) + drawCircle(x, y, 1.5, '#fffde0');
    }),
  ];
  return { width: 900, height: 1200, markup: markup.join('') };
}
