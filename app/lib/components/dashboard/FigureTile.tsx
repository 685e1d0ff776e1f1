import type { ReactElement, ReactNode } from 'react';
import { type Colour, tw } from '../../utils/theme';
import { Quantity } from '../commons/Quantity';
import { Card } from '../primitives/Card';
import { Text } from '../primitives/Text';

interface Props {
  label: string;
  /** Null shows a dash. */
  text: string | null;
  unit: string;
  colour?: Colour;
  caption?: string;
  large?: boolean;
  children?: ReactNode;
}

export function FigureTile({ label, text, unit, colour, caption, large, children }: Props): ReactElement {
  return (
    <Card role="group" aria-label={label} tone={large ? 'tint' : 'plain'} style={tw`grow gap-1 px-2.5 py-3`}>
      <Text variant="label" colour="ink" style={!large && tw`text-[13px]`}>
        {label}
      </Text>
      <Quantity large={large} text={text ?? '—'} unit={unit} colour={colour} />
      {children}
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </Card>
  );
}
