import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { tw } from '../../utils/theme';
import { Input } from '../forms/Input';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { Button } from './Button';
import { Dialog } from './Dialog';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

export interface Choice<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

const SEARCH_FROM = 13;
const MOST_SHOWN = 60;

/** Picks one of a list, with a search field when the list is long. */
export function OptionDialog<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: Choice<Value> & { onClose: () => void }): ReactElement {
  const [search, setSearch] = useState('');
  const wanted = search.trim().toLowerCase();
  const matches = options.filter((option) => `${option.label} ${option.detail ?? ''}`.toLowerCase().includes(wanted));
  return (
    <Dialog
      title={label}
      onClose={onClose}
      actions={<Button compact variant="outline" label="Cancel" onPress={onClose} style={tw`grow`} />}
    >
      {options.length >= SEARCH_FROM && <Input label="Search" verbatim value={search} onChangeText={setSearch} />}
      <View role="radiogroup" aria-label={label}>
        {matches.slice(0, MOST_SHOWN).map((option) => (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
            style={[tw`flex-row items-center gap-2 rounded-control px-3 py-2`, option.value === value && tw`bg-tint`]}
          >
            <View style={tw`flex-1`}>
              <Text variant={option.value === value ? 'strong' : 'body'}>{option.label}</Text>
              {option.detail ? <Text variant="caption">{option.detail}</Text> : null}
            </View>
            {option.value === value && <Icon glyph={Check} />}
          </Touchable>
        ))}
      </View>
      {matches.length === 0 && <Text variant="caption">Nothing matches.</Text>}
      {matches.length > MOST_SHOWN && (
        <Text variant="caption">Search to find the other {matches.length - MOST_SHOWN}.</Text>
      )}
    </Dialog>
  );
}
