import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type Colour, tw } from '../../utils/theme';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

interface Props {
  icon: LucideIcon;
  colour: Colour;
  title: string;
  detail?: string;
}

/** A condition in a line or two, where a banner would be too much. */
export function Note({ icon, colour, title, detail }: Props): ReactElement {
  return (
    <View style={tw`flex-row gap-2`}>
      <View style={tw`pt-0.5`}>
        <Icon glyph={icon} colour={colour} size={16} />
      </View>
      <View style={tw`flex-1`}>
        <Text variant="label" colour={colour}>
          {title}
        </Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
    </View>
  );
}
