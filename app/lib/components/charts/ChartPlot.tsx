import { memo, type ReactElement } from 'react';
import Svg, { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';
import type { Axis, ChartData, Plot, PlottedSeries } from '../../utils/chart';
import { FONTS } from '../../utils/fonts';
import { clamp, timeLabels, timeTicks } from '../../utils/scales';
import { COLOURS } from '../../utils/theme';

const LABEL = { fontFamily: FONTS.regular, fontSize: 12, fill: COLOURS.moss };
const TIME_LABEL_WIDTH = 64;
// A break of a few hours in a month is narrower than the line is thick.
const NARROWEST_GAP = 3;

function ValueAxis({ axis, plot, side }: { axis: Axis; plot: Plot; side: 'left' | 'right' }): ReactElement {
  const [start, end] = plot.across;
  const place = side === 'left' ? ({ x: start - 6, textAnchor: 'end' } as const) : { x: end + 6 };
  const unitPlace = side === 'left' ? { x: 4 } : ({ x: end + axis.width - 4, textAnchor: 'end' } as const);
  const text = { ...LABEL, fill: COLOURS[axis.colour] };
  return (
    <G>
      <Text {...text} {...unitPlace} y={14}>
        {axis.unit}
      </Text>
      {axis.ticks.map(({ value, label }) => (
        <G key={value}>
          {side === 'left' && (
            <Line x1={start} x2={end} y1={axis.y(value)} y2={axis.y(value)} stroke={COLOURS.line} strokeOpacity={0.6} />
          )}
          <Text {...text} {...place} y={axis.y(value) + 4}>
            {label}
          </Text>
        </G>
      ))}
    </G>
  );
}

/** Grey behind the gaps of this period's lines. */
function GapShading({ plot: { lines, x, down } }: { plot: Plot }): ReactElement {
  const strips = lines
    .flatMap(({ series, gaps }) => (series.dashed ? [] : gaps))
    .map(({ from, to }) => {
      const width = Math.max(NARROWEST_GAP, x(to) - x(from));
      return `M${((x(from) + x(to) - width) / 2).toFixed(1)} ${down[0]}h${width.toFixed(1)}V${down[1]}h-${width.toFixed(1)}Z`;
    });
  return <Path d={strips.join('')} fill={COLOURS['idle-band']} />;
}

function SeriesLine({ plotted, plot }: { plotted: PlottedSeries; plot: Plot }): ReactElement {
  const colour = COLOURS[plotted.series.colour];
  return (
    <G opacity={plotted.series.dashed ? 0.65 : 1}>
      <Path
        d={plotted.envelope}
        fill={colour}
        fillOpacity={0.16}
        stroke={colour}
        strokeOpacity={0.3}
        strokeLinejoin="round"
      />
      <Path
        d={plotted.line}
        fill="none"
        stroke={colour}
        strokeWidth={1.75}
        strokeLinejoin="round"
        strokeDasharray={plotted.series.dashed ? '4 4' : undefined}
      />
      {plotted.lone.map(({ ts, mean }) => (
        <Circle key={ts} cx={plot.x(ts)} cy={plotted.y(mean)} r={3} fill={colour} />
      ))}
    </G>
  );
}

interface Props {
  data: ChartData;
  plot: Plot;
  width: number;
  height: number;
}

/** Outlined in white, since the readings may run through it. */
function LimitLabel({ text, ...look }: { text: string; fill: string; x: number; y: number }): ReactElement {
  const label = { ...LABEL, fontFamily: FONTS.strong, ...look };
  return (
    <>
      <Text {...label} stroke="white" strokeWidth={5} strokeLinejoin="round">
        {text}
      </Text>
      <Text {...label}>{text}</Text>
    </>
  );
}

/** The part of a chart that stays still under a moving finger. */
export const ChartPlot = memo(function ChartPlot({ data, plot, width, height }: Props) {
  const { from, to, band, highlight, limits = [] } = data;
  const { x, left, right, across, down } = plot;
  const [start, end] = across;
  const [top, bottom] = down;
  const bandTop = typeof band?.high === 'number' ? left.y(band.high) : top;
  const bandBottom = typeof band?.low === 'number' ? left.y(band.low) : bottom;
  const ticks = timeTicks([from, to], (end - start) / TIME_LABEL_WIDTH);
  const tickLabels = timeLabels(ticks, [from, to]);
  return (
    <Svg width={width} height={height}>
      {band && <Rect x={start} y={bandTop} width={end - start} height={bandBottom - bandTop} fill={COLOURS.tint} />}
      <GapShading plot={plot} />
      {highlight && (
        <Rect
          x={x(highlight.from)}
          y={top}
          width={Math.max(2, x(highlight.to) - x(highlight.from))}
          height={bottom - top}
          fill={COLOURS[`${highlight.tone}-band`]}
          fillOpacity={0.35}
        />
      )}
      <ValueAxis axis={left} plot={plot} side="left" />
      {right && <ValueAxis axis={right} plot={plot} side="right" />}
      <Line x1={start} x2={end} y1={bottom} y2={bottom} stroke={COLOURS.edge} />
      {ticks.map((tick, index) => (
        <G key={tick}>
          <Line x1={x(tick)} x2={x(tick)} y1={bottom} y2={bottom + 4} stroke={COLOURS.edge} />
          <Text {...LABEL} x={clamp(x(tick), [0, width - 20])} y={bottom + 18} textAnchor="middle">
            {tickLabels[index]}
          </Text>
        </G>
      ))}
      {plot.lines.map((plotted) => (
        <SeriesLine key={plotted.series.label} plotted={plotted} plot={plot} />
      ))}
      {limits.map(({ value, label, tone }) => (
        <G key={label}>
          <Line
            x1={start}
            x2={end}
            y1={left.y(value)}
            y2={left.y(value)}
            stroke={COLOURS[tone]}
            strokeWidth={1.5}
            strokeDasharray="6 4"
          />
          <LimitLabel text={label} fill={COLOURS[tone]} x={start + 4} y={left.y(value) - 6} />
        </G>
      ))}
    </Svg>
  );
});
