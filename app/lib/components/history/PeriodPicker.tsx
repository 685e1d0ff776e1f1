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
  { value: 1, label: '24 h' },
  ...[7, 30, MOST_DAYS].map((days) => ({ value: days, label: `${days} d` })),
  { value: 'custom', label: 'Custom' },
];

export function PeriodPicker({ period }: { period: HistoryPeriod }): ReactElement {
  const { length, setLength, dates, setDates, errors, otherZone } = period;
  const input = (end: keyof typeof dates, label: string): ReactElement => (
    <DateTimeInput
      mode="date"
      label={label}
      value={dates[end]}
      error={errors[end]}
      onChange={(date) => setDates({ ...dates, [end]: date })}
    />
  );
  return (
    <View style={tw`w-full max-w-form gap-2 self-center`}>
      <Segments kind="radio" label="Period" options={LENGTHS} value={length} onChange={setLength} />
      {length === 'custom' && (
        <FieldPair>
          {input('first', 'First day')}
          {input('last', 'Last day')}
        </FieldPair>
      )}
      {length === 'custom' && otherZone && (
        <Text variant="caption">Days are in {otherZone} time. The chart shows this device’s time.</Text>
      )}
    </View>
  );
}
