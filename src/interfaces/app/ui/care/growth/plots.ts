import uPlot from 'uplot';
import type { Language } from '#types/accounts/account';
import { COLD_BELOW_C, FEVER_FROM_C } from '#lib/care/alerts';
import { chartedPercentiles } from '#lib/care/growth';
import type { GrowthChart } from '#lib/care/growth-chart';
import { formatDay } from '#lib/text/format/dates';
import { formatNumber } from '#lib/text/format/numbers';
import { addDays } from '#lib/time/vietnam-time';

export interface Plot {
  options: Omit<uPlot.Options, 'width'>;
  data: uPlot.AlignedData;
}

/** Dots on a long course would melt into one thick line. */
const DOTS_UP_TO_DAYS = 60;

/** A canvas knows no CSS variables, so each colour is looked up when it is drawn. */
function color(name: string): (plot: uPlot) => string {
  return (plot) => getComputedStyle(plot.root).getPropertyValue(name);
}

export function weightPlot(chart: GrowthChart, language: Language): Plot {
  const { days, percentiles, weights } = chart;
  const kilograms = [...percentiles, weights].map((curve) =>
    curve.map((grams) => grams && grams / 1000),
  );
  // Translucent, so that the inner band shows darker where it lies on the outer one.
  const fill = (plot: uPlot): string => `${color('--teal')(plot)}1f`;
  const bands: uPlot.Band[] = [
    { series: [5, 1], fill },
    { series: [4, 2], fill },
  ];
  const series = [
    {},
    ...percentiles.map((_, index) => guide(index === 2 ? '--muted' : null)),
    curve(chart),
  ];
  return {
    data: [days, ...kilograms],
    options: {
      ...frame(chart, language),
      height: 220,
      series,
      ...(percentiles.length > 0 && { bands, hooks: { draw: [labelPercentiles] } }),
    },
  };
}

/** Writes each curve's percentile at its right end. */
function labelPercentiles(plot: uPlot): void {
  const { ctx, bbox, data } = plot;
  ctx.save();
  ctx.font = `${10 * uPlot.pxRatio}px system-ui`;
  ctx.fillStyle = color('--muted')(plot);
  ctx.textAlign = 'left';
  ctx.textBaseline = 'middle';
  chartedPercentiles.forEach(({ percentile }, index) => {
    const end = data[index + 1]?.[data[0].length - 1];
    const x = bbox.left + bbox.width + 6 * uPlot.pxRatio;
    if (end) ctx.fillText(`${percentile}`, x, plot.valToPos(end, 'y', true));
  });
  ctx.restore();
}

export function temperaturePlot(chart: GrowthChart, language: Language): Plot {
  const { days, temperatures } = chart;
  const thresholds = [FEVER_FROM_C, COLD_BELOW_C].map((limit) => days.map(() => limit));
  return {
    data: [days, ...thresholds, temperatures],
    options: {
      ...frame(chart, language),
      height: 140,
      series: [{}, guide('--red'), guide('--red'), curve(chart)],
    },
  };
}

function curve({ days }: GrowthChart): uPlot.Series {
  const size = days.length > DOTS_UP_TO_DAYS ? 5 : 8;
  const points = { show: true, size, fill: color('--teal') };
  return { stroke: color('--teal'), width: 2.5, spanGaps: true, points };
}

/** A dashed line to compare with or, without a colour, the unseen edge of a band. */
function guide(colorName: string | null): uPlot.Series {
  const stroke = colorName ? color(colorName) : 'transparent';
  return { stroke, width: 1, dash: [5, 5], points: { show: false } };
}

function frame(chart: GrowthChart, language: Language): Partial<uPlot.Options> {
  const axis: uPlot.Axis = {
    stroke: color('--muted'),
    grid: { stroke: color('--line'), width: 1 },
    ticks: { show: false },
  };
  const dayLabel = (day: number): string =>
    chart.startsAtBirth ? `${day}` : formatDay(addDays(chart.firstDay, day), language, 'dayMonth');
  return {
    legend: { show: false },
    cursor: { show: false },
    padding: [8, 20, 0, 0],
    scales: { x: { time: false } },
    axes: [
      {
        ...axis,
        size: 26,
        space: chart.startsAtBirth ? 32 : 52,
        incrs: [1, 2, 7, 14, 30, 60, 180, 365, 3650],
        grid: { show: false },
        values: (_, days) => days.map(dayLabel),
      },
      {
        ...axis,
        size: 38,
        space: 24,
        values: (_, values) => values.map((value) => formatNumber(value, language)),
      },
    ],
  };
}
