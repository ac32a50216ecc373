// The chart library is large, so the figures appear before it loads, and also if it fails to.
import { lazy } from 'react';

import type * as charts from './charts';

const BLANK_CHARTS: typeof charts = { DonutChart: () => null, ColumnChart: () => null };

function loadCharts(): Promise<typeof charts> {
  return import('./charts').catch(() => BLANK_CHARTS);
}

export const DonutChart = lazy(async () => ({ default: (await loadCharts()).DonutChart }));
export const ColumnChart = lazy(async () => ({ default: (await loadCharts()).ColumnChart }));
