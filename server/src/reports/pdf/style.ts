import type { FontName } from './fonts';

/** The app's colours. */
export const COLOURS = {
  forest: '#2E523A',
  ink: '#12331F',
  moss: '#4F6853',
  sage: '#88AB8E',
  pale: '#AFC8AD',
  tint: '#EDF3EC',
  line: '#CAD3CA',
  white: '#FFFFFF',
  warn: '#9A5B00',
  warnFill: '#E5B454',
  warnSoft: '#FFF3D6',
  alarm: '#C00004',
  idleSoft: '#E8E9EC',
} as const;

/** A4, in points. */
export const PAGE = { width: 595.28, height: 841.89, left: 48, top: 48, bottom: 780, contentWidth: 499 } as const;

export interface TextStyle {
  font: FontName;
  size: number;
  colour: string;
}

const style = (font: TextStyle['font'], size: number, colour: string): TextStyle => ({ font, size, colour });

export const TEXT = {
  title: style('strong', 20, COLOURS.white),
  onBand: style('regular', 10, COLOURS.white),
  name: style('strong', 15, COLOURS.forest),
  heading: style('strong', 11.5, COLOURS.forest),
  body: style('regular', 9, COLOURS.ink),
  cell: style('regular', 8, COLOURS.ink),
  strongCell: style('strong', 8, COLOURS.ink),
  caption: style('regular', 8, COLOURS.moss),
  notice: style('regular', 9, COLOURS.warn),
} as const;
