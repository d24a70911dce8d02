import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path, Rect, Text as SvgText } from 'react-native-svg';

import { colors } from '@/components/ui';

import {
  type ChartPoint,
  FONT_SIZE,
  type Label,
  layOutChart,
  type Series,
  widthOf,
} from './chart-layout';

/** The screen's gutters and a card's padding. Guessing from them spares a second drawing once the chart is measured. */
const MARGINS = 68;

function ChartLabel({
  label,
  color,
}: {
  label: Label;
  color: string;
}): ReactNode {
  return (
    <SvgText
      x={label.x}
      y={label.y}
      fill={color}
      fontFamily="SourceSans3_400Regular"
      fontSize={FONT_SIZE}
      textAnchor="middle"
    >
      {label.text}
    </SvgText>
  );
}

type LineProps = { series: Series; color: string; isHollow?: boolean };

function Line({ series, color, isHollow }: LineProps): ReactNode {
  const spots = series.spots.map(({ x, y }) => `${x} ${y}`);
  const r = isHollow ? 5 : 3;
  const dot = `m${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
  return (
    <>
      <Path
        d={`M${spots.join('L')}`}
        fill="none"
        stroke={color}
        strokeWidth={2}
      />
      <Path
        d={spots.map((spot) => `M${spot}${dot}`).join('')}
        fill={isHollow ? colors.card : color}
        stroke={color}
        strokeWidth={2}
      />
      <ChartLabel label={series.name} color={color} />
    </>
  );
}

type Props = {
  /** Two or more, oldest first. */
  points: ChartPoint[];
  /** What a screen reader says in its place. */
  label: string;
};

/** Fear against discomfort over time, across a card that has an edge. */
export function FearChart({ points, label }: Props): ReactNode {
  const [width, setWidth] = useState(useWindowDimensions().width - MARGINS);
  const { top, height, gridlines, axisLabels, feared, felt } = layOutChart(
    points,
    width
  );
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="mt-1"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={height} viewBox={`0 ${top} ${width} ${height}`}>
        <Path
          d={gridlines.map(({ x, y }) => `M${x} ${y}H${width}`).join('')}
          stroke={colors.line}
          strokeOpacity={0.4}
        />
        {/* A gridline stops short of a name that lies on it. */}
        {[feared.name, felt.name].map(({ text, x, y }) => (
          <Rect
            key={text}
            x={x - widthOf(text) / 2}
            y={y - FONT_SIZE + 1}
            width={widthOf(text)}
            height={FONT_SIZE + 2}
            fill={colors.card}
          />
        ))}
        {axisLabels.map((each, i) => (
          <ChartLabel key={i} label={each} color={colors.muted} />
        ))}
        <Line series={feared} color={colors.feared} isHollow />
        <Line series={felt} color={colors.happened} />
      </Svg>
    </View>
  );
}
