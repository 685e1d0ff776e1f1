import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { COLOURS } from '../../utils/theme';

/** The app's icon, as in assets/icon.svg: a gas flame with a pulse. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={22} fill={COLOURS.forest} />
      <Path
        fill={COLOURS.leaf}
        d="M51 13c1 13 21 23 21 45a24 24 0 0 1-48 0c0-9 4-16 10-21 1 4 2 6 5 8-1-13 3-24 12-32z"
      />
      <Path
        fill="none"
        stroke={COLOURS.ink}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
        d="M32 62h8l5-10 7 19 4-9h8"
      />
    </Svg>
  );
}
