// The chart library is large, so the figures appear before it loads, and also if it fails to.
import { lazy } from 'react';

function loadCharts() {
  return import('./charts').catch(() => ({ DonutChart: () => null, ColumnChart: () => null }));
}

export const DonutChart = lazy(async () => ({ default: (await loadCharts()).DonutChart }));
export const ColumnChart = lazy(async () => ({ default: (await loadCharts()).ColumnChart }));
