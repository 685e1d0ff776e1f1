import { formatValue, type UnmappedTag } from '@biogas/core';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useUnmappedTags } from '../../hooks/data';
import { tw } from '../../utils/theme';
import { Chip, SelectChip } from '../commons/Chip';
import { Text } from '../primitives/Text';

const MOST_CHIPS = 6;

export function lastValueText({ lastValue }: UnmappedTag): string {
  return lastValue === null ? 'No value' : formatValue(lastValue);
}

/** The plant's unmapped tags, each of which fills the tag field at a tap. */
export function TagChoices({
  plantId,
  onPick,
}: {
  plantId: string;
  onPick: (tag: string) => void;
}): ReactElement | null {
  const tags = useUnmappedTags(plantId, useIsFocused()).data ?? [];
  if (tags.length === 0) return null;
  return (
    <View role="group" aria-label="Unmapped tags" style={tw`-mt-1 rounded-control bg-tint px-3 pb-1.5 pt-2.5`}>
      <Text variant="label">Unmapped tags</Text>
      <View style={tw`flex-row flex-wrap gap-x-2`}>
        {tags.slice(0, MOST_CHIPS).map((unmapped) => (
          <Chip
            wraps
            key={unmapped.tag}
            label={`${unmapped.tag} · ${lastValueText(unmapped)}`}
            onPress={() => onPick(unmapped.tag)}
          />
        ))}
        {tags.length > MOST_CHIPS && (
          <SelectChip
            label={`All ${tags.length} tags`}
            options={tags.map((unmapped) => ({
              value: unmapped.tag,
              label: unmapped.tag,
              detail: lastValueText(unmapped),
            }))}
            value=""
            onChange={onPick}
          />
        )}
      </View>
    </View>
  );
}
