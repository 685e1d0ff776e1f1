import { type DivIcon, divIcon } from 'leaflet';
import { FONTS } from '../../utils/fonts';
import type { Pin } from '../../utils/map';
import { COLOURS } from '../../utils/theme';

const TARGET = 44;

/** The room that a pin needs to itself, with and without its caption. */
export const PIN_ROOM = { captioned: { x: 120, y: 76 }, bare: { x: 32, y: 32 } };

function element(style: Partial<CSSStyleDeclaration>, ...children: (Node | string)[]): HTMLElement {
  const made = document.createElement('div');
  Object.assign(made.style, style);
  made.append(...children);
  return made;
}

/** A dot in a thumb-sized target, over its name and state if `captioned`. Built as nodes, so that a name stays text. */
export function pinIcon([{ name, state, tone }, ...others]: [Pin, ...Pin[]], captioned: boolean): DivIcon {
  const isGroup = others.length > 0;
  const colour = COLOURS[tone ?? 'forest'];
  const dot = element(
    {
      position: 'absolute',
      inset: isGroup ? '6px' : '11px',
      border: `3px solid ${COLOURS.white}`,
      borderRadius: '50%',
      background: colour,
      boxShadow: `0 0 0 1px ${colour}`,
      color: COLOURS.white,
      font: `13px/26px ${FONTS.strong}`,
      textAlign: 'center',
    },
    isGroup ? String(others.length + 1) : '',
  );
  const caption = element(
    {
      position: 'absolute',
      top: isGroup ? '41px' : '37px',
      left: '50%',
      transform: 'translateX(-50%)',
      maxWidth: '140px',
      padding: '2px 8px',
      border: `1px solid ${COLOURS.line}`,
      borderRadius: '10px',
      background: COLOURS.white,
      font: `12px/16px ${FONTS.strong}`,
      textAlign: 'center',
      whiteSpace: 'nowrap',
    },
    element({ color: COLOURS.ink, overflow: 'hidden', textOverflow: 'ellipsis' }, name),
    element({ color: colour }, state ?? ''),
    element({ color: COLOURS.moss }, isGroup ? `and ${others.length} more` : ''),
  );
  return divIcon({
    className: '',
    iconSize: [TARGET, TARGET],
    html: captioned && state ? element({}, dot, caption) : dot,
  });
}
