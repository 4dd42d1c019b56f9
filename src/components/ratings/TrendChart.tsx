import { useId, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Polygon,
  Polyline,
  Stop,
  Text as SvgText,
} from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { fontFamilies, maxFontScale, textStyles } from '@/design/textStyles';
import { useTheme } from '@/design/themes';
import type { MonthlyRating } from '@/services/api/generated';
import { formatAverage, scores } from '@/utils/ratings/scores';
import {
  describeTrend,
  formatMonth,
  getScoreY,
  getTrendPoints,
  type PlotArea,
} from '@/utils/ratings/trend';

import { axisWidth, chartHeight, useStyles } from './TrendChart.styles';

/** Leaves room for the value above a point at five stars. */
const plotTop = 24;
const plotHeight = 112;

/** Plots the average of each month on the full scale from one to five stars. */
export function TrendChart({ months }: { months: MonthlyRating[] }): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const plotArea = { top: plotTop, width: width - axisWidth, height: plotHeight };
  return (
    <View
      accessible
      role="img"
      aria-label={describeTrend(months)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={chartHeight}>
        {plotArea.width > 0 && (
          <G transform={`translate(${axisWidth})`}>
            <ScoreGridLines plotArea={plotArea} />
            <TrendLine months={months} plotArea={plotArea} />
          </G>
        )}
      </Svg>
      <View style={styles.months}>
        {months.map(({ month }) => (
          <Text
            key={month}
            variant="caption"
            weight="medium"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={maxFontScale.compact}
            style={styles.month}
          >
            {formatMonth(month, 'short')}
          </Text>
        ))}
      </View>
    </View>
  );
}

function ScoreGridLines({ plotArea }: { plotArea: PlotArea }): ReactElement[] {
  const { colors } = useTheme();
  return scores.map((stars) => {
    const y = getScoreY(stars, plotArea);
    return (
      <G key={stars}>
        <SvgText
          x={-axisWidth}
          y={y + 4}
          fill={colors.textSecondary}
          fontFamily={fontFamilies.regular}
          fontSize={textStyles.caption.fontSize}
        >
          {String(stars)}
        </SvgText>
        <Line x1={0} x2={plotArea.width} y1={y} y2={y} stroke={colors.border} />
      </G>
    );
  });
}

interface TrendLineProps {
  months: MonthlyRating[];
  plotArea: PlotArea;
}

function TrendLine({ months, plotArea }: TrendLineProps): ReactElement | null {
  const { colors } = useTheme();
  const gradientId = useId();
  const points = getTrendPoints(months, plotArea);
  const [firstPoint] = points;
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) {
    return null;
  }
  const coordinates = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const bottom = plotArea.top + plotArea.height;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.star} stopOpacity={0.28} />
          <Stop offset={1} stopColor={colors.star} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Polygon
        points={`${firstPoint.x},${bottom} ${coordinates} ${lastPoint.x},${bottom}`}
        fill={`url(#${gradientId})`}
      />
      <Polyline
        points={coordinates}
        fill="none"
        stroke={colors.star}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {points.map(({ month, averageStars, x, y }) => (
        <G key={month}>
          <Circle cx={x} cy={y} r={5} fill={colors.star} stroke={colors.surface} strokeWidth={2} />
          <SvgText
            x={x}
            y={y - 10}
            textAnchor="middle"
            fill={colors.text}
            fontFamily={fontFamilies.semibold}
            fontSize={textStyles.footnote.fontSize}
          >
            {formatAverage(averageStars)}
          </SvgText>
        </G>
      ))}
    </>
  );
}
