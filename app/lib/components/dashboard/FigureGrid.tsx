import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { LARGEST_QUANTITY_SCALE } from '../commons/Quantity';
import { Grid } from '../primitives/Grid';

const CHARACTER_WIDTH = 15;
const PAGE_MARGINS = 20;
const TILE_MARGINS = 34;

interface Props {
  /** With room to spare. */
  columns: 2 | 4;
  /** The tiles' numbers, or the longest of them. */
  texts: (string | null)[];
  children: ReactNode;
}

/** Tiles side by side, but fewer where a long number or large text would otherwise break across lines. */
export function FigureGrid({ columns, texts, children }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const longest = Math.max(...texts.map((text) => text?.length ?? 0));
  const tileWidth = longest * CHARACTER_WIDTH * Math.min(fontScale, LARGEST_QUANTITY_SCALE) + TILE_MARGINS;
  const fitting = [columns, 2].find((count) => count * tileWidth <= width - PAGE_MARGINS);
  return <Grid columns={fitting ?? 1}>{children}</Grid>;
}
