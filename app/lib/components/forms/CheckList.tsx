import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tw } from '../../utils/theme';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface Props {
  label: string;
  items: readonly { id: string; name: string }[];
  /** The ids ticked. Any that name no item are kept. */
  value: string[];
  onChange: (ids: string[]) => void;
  most?: number;
}

export function CheckList({ label, items, value, onChange, most = Infinity }: Props): ReactElement {
  return (
    <View role="group" aria-label={label}>
      {items.map(({ id, name }) => {
        const checked = value.includes(id);
        return (
          <Touchable
            key={id}
            role="checkbox"
            aria-label={name}
            aria-checked={checked}
            disabled={!checked && value.length >= most}
            onPress={() => onChange(checked ? value.filter((other) => other !== id) : [...value, id])}
            style={tw`flex-row items-center gap-3 py-2`}
          >
            <Icon glyph={checked ? SquareCheck : Square} colour={checked ? 'forest' : 'edge'} size={24} />
            <Text variant={checked ? 'strong' : 'body'} style={tw`flex-1`}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
