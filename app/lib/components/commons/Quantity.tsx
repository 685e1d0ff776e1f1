import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type Colour, tw } from '../../utils/theme';
import { Text } from '../primitives/Text';

export const LARGEST_QUANTITY_SCALE = 1.3;

interface Props {
  text: string;
  unit: string;
  colour?: Colour;
  large?: boolean;
}

/** A bold value with its unit beside it. */
export function Quantity({ text, unit, colour = 'forest', large }: Props): ReactElement {
  return (
    <View style={tw`flex-row flex-wrap items-baseline gap-x-1`}>
      <Text variant={large ? 'figure' : 'value'} colour={colour} maxFontSizeMultiplier={LARGEST_QUANTITY_SCALE}>
        {text}
      </Text>
      {unit && text !== '—' ? (
        <Text variant="label" colour={colour} maxFontSizeMultiplier={LARGEST_QUANTITY_SCALE}>
          {unit}
        </Text>
      ) : null}
    </View>
  );
}
