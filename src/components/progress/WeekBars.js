import { BarChart } from 'react-native-chart-kit/v2';
import { G, Rect, Text as SvgText } from 'react-native-svg';
import { VERSIONS } from '../../domain/enums';
import { getBarFractions } from '../../domain/weekSummary';
import { usePalette } from '../../hooks/usePalette';
import { textStyles } from '../../styles/textStyles';

export const BAR_WIDTH = 28;
export const BAR_AREA_HEIGHT = 124;

// The chart reserves this much below its plot for axis labels, even when they are hidden.
const CHART_BOTTOM_PADDING = 34;
const SEGMENT_GAP = 2;
const CHART_THEME = { background: 'transparent', plotBackground: 'transparent' };

export function WeekBars({ days, width }) {
  const palette = usePalette();
  const data = getBarFractions(days);
  const series = VERSIONS.map((version) => ({ yKey: version, color: palette[version].fill }));

  function renderBar({ bar }) {
    if (bar.value === 0) return null;
    const day = days[bar.dataIndex];
    // Centered on equal columns, to line up with the day buttons.
    const centerX = ((bar.dataIndex + 0.5) * width) / days.length;
    const height = bar.height - SEGMENT_GAP;
    const isTopSegment = bar.seriesKey === VERSIONS.findLast((key) => day.pointsByVersion[key] > 0);
    return (
      <G>
        <Rect
          x={centerX - BAR_WIDTH / 2}
          y={bar.y + SEGMENT_GAP}
          width={BAR_WIDTH}
          height={height}
          rx={Math.min(8, height / 2)}
          fill={bar.color}
          testID={`bar-${day.dateKey}-${bar.seriesKey}`}
        />
        {isTopSegment && (
          <SvgText
            x={centerX}
            y={bar.y - 4}
            textAnchor="middle"
            fill={palette.textMuted}
            fontFamily={textStyles.captionStrong.fontFamily}
            fontSize={textStyles.captionStrong.fontSize}
          >
            {day.points}
          </SvgText>
        )}
      </G>
    );
  }

  return (
    <BarChart
      data={data}
      xKey="dateKey"
      series={series}
      mode="stacked"
      width={width}
      height={BAR_AREA_HEIGHT + CHART_BOTTOM_PADDING}
      yDomain={[0, 1]}
      theme={CHART_THEME}
      legend={false}
      showXAxisLabels={false}
      showYAxisLabels={false}
      showHorizontalGridLines={false}
      renderBar={renderBar}
    />
  );
}
