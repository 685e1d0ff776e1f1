import { type DivIcon, divIcon } from 'leaflet';
import { FONTS } from '../../utils/fonts';
import type { Pin } from '../../utils/map';
import { COLOURS } from '../../utils/theme';

const TARGET = 44;

function element(style: Partial<CSSStyleDeclaration>, ...children: (Node | string)[]): HTMLElement {
  const made = document.createElement('div');
  Object.assign(made.style, style);
  made.append(...children);
  return made;
}

/** A dot in a thumb-sized target, over its name and state if `captioned`. Built as nodes, so that a name stays text. */
export function pinIcon({ name, state, tone }: Pin, captioned: boolean): DivIcon {
  const colour = COLOURS[tone ?? 'forest'];
  const dot = element({
    position: 'absolute',
    inset: '11px',
    border: `3px solid ${COLOURS.white}`,
    borderRadius: '50%',
    background: colour,
    boxShadow: `0 0 0 1px ${colour}`,
  });
  const caption = element(
    {
      position: 'absolute',
      top: '37px',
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
  );
  return divIcon({
    className: '',
    iconSize: [TARGET, TARGET],
    html: captioned && state ? element({}, dot, caption) : dot,
  });
}
