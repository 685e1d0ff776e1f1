import { DAY, HOUR } from '@biogas/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { HistoryPeriod, PeriodLength } from '../../hooks/history/useHistoryPeriod';
import { MOST_DAYS } from '../../utils/history';
import { tw } from '../../utils/theme';
import { type Segment, Segments } from '../commons/Segments';
import { DateTimeInput } from '../forms/DateTimeInput';
import { FieldPair } from '../forms/Field';
import { Text } from '../primitives/Text';

const LENGTHS: Segment<PeriodLength>[] = [
  ...[1, 24].map((hours) => ({ value: hours * HOUR, label: `${hours} h` })),
  ...[7, 30, MOST_DAYS].map((days) => ({ value: days * DAY, label: `${days} d` })),
  { value: 'custom', label: 'Custom' },
];

export function PeriodPicker({ period }: { period: HistoryPeriod }): ReactElement {
  const { length, dates, choose, errors, zoneNote } = period;
  const input = (end: keyof typeof dates, label: string): ReactElement => (
    <DateTimeInput
      mode="date"
      label={label}
      value={dates[end]}
      error={errors[end]}
      onChange={(date) => choose({ dates: { ...dates, [end]: date } })}
    />
  );
  return (
    <View style={tw`w-full max-w-form gap-2 self-center`}>
      <Segments
        kind="radio"
        label="Period"
        options={LENGTHS}
        value={length}
        onChange={(chosen) => choose({ length: chosen })}
      />
      {length === 'custom' && (
        <FieldPair>
          {input('first', 'First day')}
          {input('last', 'Last day')}
        </FieldPair>
      )}
      {length === 'custom' && zoneNote && <Text variant="caption">{zoneNote}</Text>}
    </View>
  );
}
