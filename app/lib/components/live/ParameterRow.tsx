import { withUnit } from '@biogas/core';
import BellOff from 'lucide-react-native/icons/bell-off';
import { memo } from 'react';
import { View } from 'react-native';
import type { ParameterInfo } from '../../hooks/data';
import { useReading } from '../../hooks/live/useReading';
import { tw } from '../../utils/theme';
import { Quantity } from '../commons/Quantity';
import { ToneLabel } from '../commons/ToneLabel';
import { cardStyle } from '../primitives/Card';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { RangeBar } from './RangeBar';
import { Sparkline } from './Sparkline';

const UNWATCHED = 'No rule watches this';

interface Props {
  parameter: ParameterInfo;
  onOpen: (parameterId: string) => void;
}

/** Each row listens for its own readings, so one reading redraws one row. */
export const ParameterRow = memo(function ParameterRow({ parameter, onOpen }: Props) {
  const { text, tone, state, current } = useReading(parameter);
  const { id, name, unit, watched } = parameter;
  const spoken = [name, text !== '—' && withUnit(text, unit), state, !watched && UNWATCHED].filter(Boolean).join(', ');
  return (
    <Touchable
      aria-label={spoken}
      accessibilityHint="Opens its history"
      onPress={() => onOpen(id)}
      style={[cardStyle(tone), tw`grow gap-1.5 px-3.5 pb-1.5 pt-2.5`]}
    >
      <View style={tw`grow flex-row items-start gap-3`}>
        <View style={tw`flex-1`}>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <ToneLabel tone={tone} text={state} />
          {!watched && <ToneLabel tone="idle" icon={BellOff} text={UNWATCHED} />}
        </View>
        <Quantity text={text} unit={unit} colour={tone} />
      </View>
      <View style={tw`flex-row items-start gap-4`}>
        <View style={tw`flex-1`}>
          <RangeBar ranges={parameter} value={current} tone={tone} />
        </View>
        <View style={tw`-mt-1.5`}>
          <Sparkline parameter={parameter} colour={tone === 'ok' ? 'forest' : tone} />
        </View>
      </View>
    </Touchable>
  );
});
