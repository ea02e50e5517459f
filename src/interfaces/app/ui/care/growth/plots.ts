import type uPlot from 'uplot';
import { COLD_BELOW_C, FEVER_FROM_C } from '#lib/care/alerts';
import type { GrowthChart } from '#lib/care/growth-chart';
import { formatDay } from '#lib/format/dates';
import { formatNumber } from '#lib/format/numbers';
import { addDays } from '#lib/time/vietnam-time';
import type { Language } from '#types/account';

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
  const bands: uPlot.Band[] = [
    { series: [5, 1], fill: color('--teal-soft') },
    { series: [4, 2], fill: (plot) => `${color('--teal')(plot)}24` },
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
      bands: percentiles.length > 0 ? bands : [],
    },
  };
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
    padding: [8, 18, 0, 0],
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
