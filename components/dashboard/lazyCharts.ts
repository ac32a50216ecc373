// The chart library is large, so the figures appear before it loads.
import { lazy } from 'react';

export const DonutChart = lazy(async () => ({ default: (await import('./charts')).DonutChart }));
export const ColumnChart = lazy(async () => ({ default: (await import('./charts')).ColumnChart }));
