export interface Label {
  text: string;
  x: number;
  baseline: number;
  fontSize: number;
  color: string;
  isHeading?: boolean;
  isCentered?: boolean;
}

export function drawLabel({ text, x, baseline, fontSize, color, isHeading, isCentered }: Label): string {
  const font = isHeading
    ? 'font-family="P052, Palatino, serif" font-weight="bold"'
    : 'font-family="Liberation Sans, Arial, sans-serif"';
  return `<text x="${x}" y="${baseline}" ${font} font-size="${fontSize}" fill="${color}" text-anchor="${isCentered ? 'middle' : 'start'}">${text}</text>`;
}
