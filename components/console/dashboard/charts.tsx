// The only module that imports the chart library. Load it through `lazyCharts`.
// The charts are inert because the library renders focusable elements that do nothing.
import type { ReactNode } from 'react';
import { BarChart, PieChart } from 'react-native-gifted-charts';

import { AppText } from '@/components/ui/AppText';
import { CHART_COLORS } from '@/constants/theme';
import { useAppTheme } from '@/contexts/AppearanceContext';

const DONUT_THICKNESS = 21;
const MAX_BAR_WIDTH = 48;
const MIN_BAR_SPACING = 10;

interface DonutChartProps {
  diameter: number;
  slices: { value: number; color: string }[];
}

export function DonutChart({ diameter, slices }: DonutChartProps): ReactNode {
  const { colors } = useAppTheme();
  const visibleSlices = slices.filter(({ value }) => value > 0);
  return (
    <div inert>
      <PieChart
        donut
        data={visibleSlices.length > 0 ? visibleSlices : [{ value: 1, color: colors.border }]}
        radius={diameter / 2}
        innerRadius={diameter / 2 - DONUT_THICKNESS}
        innerCircleColor={colors.card}
      />
    </div>
  );
}

interface ColumnChartProps {
  width: number;
  height: number;
  values: number[];
}

/** Each value is centred in an equal share of `width`, with its number above it. */
export function ColumnChart({ width, height, values }: ColumnChartProps): ReactNode {
  const { colors } = useAppTheme();
  const slotWidth = width / values.length;
  const barWidth = Math.min(slotWidth - MIN_BAR_SPACING, MAX_BAR_WIDTH);
  const data = values.map((value) => ({
    value,
    topLabelComponent: () => (
      <AppText variant="caption" color="muted">
        {value.toLocaleString()}
      </AppText>
    ),
  }));

  return (
    <div inert>
      <BarChart
        hideRules
        hideYAxisText
        disablePress
        disableScroll
        data={data}
        width={width}
        height={height}
        // The margin above the tallest bar holds its label.
        maxValue={Math.max(...values, 1) * 1.1}
        barWidth={barWidth}
        spacing={slotWidth - barWidth}
        // The library applies this twice.
        initialSpacing={(slotWidth - barWidth) / 4}
        endSpacing={0}
        barBorderTopLeftRadius={6}
        barBorderTopRightRadius={6}
        frontColor={CHART_COLORS.info}
        xAxisColor={colors.border}
        xAxisLabelsHeight={0}
        yAxisLabelWidth={0}
        yAxisThickness={0}
      />
    </div>
  );
}
