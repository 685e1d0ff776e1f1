import { MINUTE, type Ranges, splitAtGaps } from '@biogas/core';
import { scaleLinear } from 'd3-scale';
import { memo, useDeferredValue } from 'react';
import Svg, { Line, Path } from 'react-native-svg';
import { type ParameterInfo, type Trail, useSparkline } from '../../hooks/data';
import { svgPath } from '../../utils/chart';
import { limitSpread } from '../../utils/rangeBar';
import { type Domain, paddedDomain } from '../../utils/scales';
import { type Colour, COLOURS } from '../../utils/theme';

const WIDTH = 96;
const HEIGHT = 36;

/** Never less than a third of the spread of the limits, so that noise does not look like a swing. */
function calmDomain(values: number[], ranges: Ranges): Domain {
  const [min, max] = paddedDomain(values, 0.12);
  const shortfall = Math.max(0, limitSpread(ranges) / 3 - (max - min));
  return [min - shortfall / 2, max + shortfall / 2];
}

interface Props {
  parameter: ParameterInfo;
  colour: Colour;
}

const Drawing = memo(function Drawing({ parameter, colour, trail: { minutes } }: Props & { trail: Trail }) {
  const points = minutes.flatMap((range, minute) => (range ? [{ ts: minute * MINUTE, range }] : []));
  const x = scaleLinear([0, (minutes.length - 1) * MINUTE], [2, WIDTH - 2]);
  const y = scaleLinear(
    calmDomain(
      points.flatMap(({ range }) => range),
      parameter,
    ),
    [HEIGHT - 2, 0],
  );
  const stretches = splitAtGaps(points, MINUTE, parameter.intervalMin);
  const outlineOf = (stretch: typeof points): string => {
    const edge = (side: 0 | 1): [number, number][] => stretch.map(({ ts, range }) => [x(ts), y(range[side])]);
    return `${svgPath([...edge(1), ...edge(0).reverse()])}Z`;
  };
  // A minute on its own, such as the first after an outage, would be a speck.
  const lone = stretches.filter(({ length }) => length === 1);
  const pen = {
    fill: COLOURS[colour],
    stroke: COLOURS[colour],
    strokeLinejoin: 'round',
    strokeLinecap: 'round',
  } as const;
  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
      <Line x1={0} x2={WIDTH} y1={HEIGHT - 0.5} y2={HEIGHT - 0.5} stroke={COLOURS.line} strokeDasharray="2 2" />
      <Path {...pen} d={stretches.map(outlineOf).join('')} strokeWidth={1.5} />
      {lone.length > 0 && <Path {...pen} d={lone.map(outlineOf).join('')} strokeWidth={4} />}
    </Svg>
  );
});

/** The last hour. It is drawn through each minute's lowest and highest value, so a short spike shows. */
export const Sparkline = memo(function Sparkline({ parameter, colour }: Props) {
  // The costliest part of a row follows its value, in slices that leave scrolling smooth.
  const trail = useDeferredValue(useSparkline(parameter));
  return <Drawing parameter={parameter} colour={useDeferredValue(colour)} trail={trail} />;
});
