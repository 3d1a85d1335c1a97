import {
  clipMarkup,
  createRandom,
  createRectPath,
  drawBand,
  drawCircle,
  drawEllipse,
  fillPath,
  repeatMarkup,
  strokePath,
  transformMarkup,
  type Scene,
} from '../svg';
import { drawLabel, type Label } from '../text';

const MARGIN = 80;

function createHeading(text: string, baseline: number, fontSize: number): Label {
  return { text, x: MARGIN, baseline, fontSize, color: '#2a1c12', isHeading: true };
}

function createParagraph(baseline: number, lines: string[]): Label[] {
  return lines.map((text, index) => ({
    text,
    x: MARGIN,
    baseline: baseline + index * 60,
    fontSize: 42,
    color: '#453a31',
  }));
}

export const RECIPE_LABELS: Label[] = [
  createHeading('Lemon Ricotta Pancakes', 690, 78),
  ...createParagraph(800, [
    'Light, tender and ready in twenty minutes.',
    'This batch makes eight, enough for a slow',
    'Sunday breakfast for two.',
  ]),
  createHeading('Ingredients', 1050, 54),
  ...createParagraph(1140, [
    '250 g ricotta and 2 large eggs',
    '150 g flour and 2 tsp baking powder',
    '180 ml milk and the zest of 1 lemon',
  ]),
  createHeading('Method', 1390, 54),
  ...createParagraph(1480, [
    'Whisk the ricotta, eggs, milk and zest until',
    'smooth, then fold in the dry ingredients.',
  ]),
  ...createParagraph(1650, [
    'Cook in a buttered pan for two minutes a side.',
    'Serve warm with blueberries and honey.',
  ]),
];

function drawBerry(x: number, y: number): string {
  return drawCircle(x, y, 21, '#3b3f8f') + drawCircle(x - 6, y - 7, 6, '#8d95d9');
}

function drawLemonSlice(x: number, y: number, scale: number): string {
  const segments = repeatMarkup(8, (index) =>
    transformMarkup(`rotate(${index * 45})`, fillPath('M0-8L-22-62Q0-72 22-62Z', '#ffdf5c')),
  );
  return transformMarkup(
    `translate(${x} ${y}) scale(${scale})`,
    drawCircle(0, 0, 84, '#ffcb2b') + drawCircle(0, 0, 75, '#fffbe0') + segments,
  );
}

function drawPancakes(): string {
  const random = createRandom(3);
  return [
    drawBand(1080, 0, 560, ['#bfe8dc', '#86cdbf']),
    drawLemonSlice(90, 120, 1.4) + drawLemonSlice(990, 450, 1.5) + drawLemonSlice(930, 110, 0.7),
    drawEllipse([540, 452], [330, 68], '#2c7f78', 0.3),
    drawEllipse([540, 428], [330, 74], '#ffffff'),
    drawEllipse([540, 424], [262, 52], '#edf1ee'),
    repeatMarkup(5, (index) => {
      const [x, y] = [540 + random(-10, 10), 396 - index * 42];
      return (
        drawEllipse([x, y + 8], [216, 54], '#d99443') +
        drawEllipse([x, y - 4], [220, 54], '#ffe2a1') +
        drawEllipse([x, y - 18], [206, 44], '#e5a04a')
      );
    }),
    drawEllipse([540, 212], [150, 30], '#bd681c'),
    strokePath('M450 225v70M484 232v34M610 228v104M642 220v44', '#bd681c', 24),
    drawBerry(500, 196) +
      drawBerry(580, 198) +
      drawBerry(540, 206) +
      drawBerry(540, 170) +
      drawBerry(290, 432) +
      drawBerry(760, 452) +
      drawBerry(798, 430),
    fillPath('M556 160Q570 106 626 116Q612 166 556 160Z', '#2f9a5c'),
  ].join('');
}

export function drawRecipePage(): Scene {
  const markup =
    fillPath(createRectPath(0, 0, 1080, 1840), '#fffcf5') +
    clipMarkup(createRectPath(0, 0, 1080, 560), drawPancakes()) +
    RECIPE_LABELS.map(drawLabel).join('');
  return { width: 1080, height: 1840, markup };
}
