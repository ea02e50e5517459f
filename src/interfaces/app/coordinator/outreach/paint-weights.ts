import type { Language } from '#types/accounts/account';
import { type BabyWeights, describeWeights } from '#lib/outreach/summary';
import { formatDay } from '#lib/text/format/dates';
import { formatNumber } from '#lib/text/format/numbers';
import { daysBetween } from '#lib/time/vietnam-time';

// In the picture's pixels. It leaves the app, so it is light whatever the theme.
const WIDTH = 1080;
const MARGIN = 56;
const HEADER = 104;
const PANEL = 540;
const PLOT = { left: 110, right: WIDTH - 110, top: 220, bottom: 420, axis: 460 };
const LABEL_WIDTH = 120;
const colors = { ground: '#FAF7F2', text: '#1C2826', muted: '#55625F', teal: '#0B6B66' };

type Pen = CanvasRenderingContext2D;

function write(pen: Pen, text: string, [x, y]: number[], font: string, color: string): void {
  pen.font = `${font} system-ui, sans-serif`;
  pen.fillStyle = color;
  pen.fillText(text, x ?? 0, y ?? 0, WIDTH - 2 * MARGIN);
}

export function paintWeights(
  canvas: HTMLCanvasElement,
  babies: readonly BabyWeights[],
  { heading, language }: { heading: string; language: Language },
): void {
  canvas.width = WIDTH;
  canvas.height = HEADER + babies.length * PANEL;
  const pen = canvas.getContext('2d');
  if (!pen) return;
  pen.fillStyle = colors.ground;
  pen.fillRect(0, 0, WIDTH, canvas.height);
  pen.fillStyle = colors.teal;
  pen.fillRect(0, 0, WIDTH, HEADER);
  write(pen, heading, [MARGIN, 66], '600 38px', colors.ground);
  pen.translate(0, HEADER);
  for (const baby of babies) {
    paintBaby(pen, baby, language);
    pen.translate(0, PANEL);
  }
}

function paintBaby(pen: Pen, baby: BabyWeights, language: Language): void {
  pen.textAlign = 'left';
  write(pen, baby.name, [MARGIN, 72], '700 46px', colors.text);
  write(pen, describeWeights(baby, language), [MARGIN, 122], '34px', colors.muted);

  const dots = place(baby.points);
  pen.beginPath();
  for (const { x, y } of dots) pen.lineTo(x, y);
  Object.assign(pen, { strokeStyle: colors.teal, lineWidth: 6, lineJoin: 'round' });
  pen.stroke();
  for (const end of [dots.at(-1), dots[0]]) pen.lineTo(end?.x ?? 0, PLOT.axis);
  pen.fillStyle = `${colors.teal}1f`;
  pen.fill();

  pen.textAlign = 'center';
  let labelledAt = Infinity;
  // From the right, so that the latest weight always has its label.
  for (const { x, y, day, grams } of dots.toReversed()) {
    pen.beginPath();
    pen.arc(x, y, 10, 0, 2 * Math.PI);
    pen.fillStyle = colors.teal;
    pen.fill();
    if (labelledAt - x < LABEL_WIDTH) continue;
    labelledAt = x;
    write(pen, formatNumber(grams, language), [x, y - 42], '600 32px', colors.text);
    write(pen, formatDay(day, language, 'dayMonth'), [x, PLOT.axis + 42], '30px', colors.muted);
  }
}

function place(
  points: BabyWeights['points'],
): (BabyWeights['points'][number] & { x: number; y: number })[] {
  const days = points.map(({ day }) => daysBetween(points[0]?.day ?? day, day));
  const weights = points.map(({ grams }) => grams);
  const share = (value: number, all: number[]): number => {
    const [least, most] = [Math.min(...all), Math.max(...all)];
    return most > least ? (value - least) / (most - least) : 0.5;
  };
  return points.map((point, index) => ({
    ...point,
    x: PLOT.left + share(days[index] ?? 0, days) * (PLOT.right - PLOT.left),
    y: PLOT.bottom - share(point.grams, weights) * (PLOT.bottom - PLOT.top),
  }));
}
