import { create } from 'twrnc';
import config from '../../tailwind.config.js';

export const tw = create(config);

/** The tokens as values, for icons and SVG. */
export const COLOURS = config.theme.colors;
export type Colour = keyof typeof COLOURS;

/** What a state means. Each tone has a strong colour and a `-soft` ground that it can be read on. */
export type Tone = 'ok' | 'warn' | 'alarm' | 'idle';

export const BREAKPOINTS = { md: parseInt(config.theme.screens.md, 10), lg: parseInt(config.theme.screens.lg, 10) };
