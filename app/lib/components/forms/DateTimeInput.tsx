import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import { formatCalendarDate } from '../../utils/calendar';
import { COLOURS, tw } from '../../utils/theme';
import { Button } from '../commons/Button';
import { Dialog } from '../commons/Dialog';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { Field, outlineStyle } from './Field';
import type { PickerProps } from './pickerProps';

// The picker deals in moments, so a value goes in and comes out on the device's own clock, unchanged.
const MODES = {
  date: { icon: Calendar, pattern: 'yyyy-MM-dd', show: formatCalendarDate, toIso: (date: string) => `${date}T12:00` },
  time: { icon: Clock, pattern: 'HH:mm', show: String, toIso: (time: string) => `2026-01-15T${time}` },
};

/** A date or a time of day, chosen with the phone's own picker. */
export function DateTimeInput({ mode, value, onChange, ...text }: PickerProps): ReactElement {
  const [open, setOpen] = useState(false);
  const { icon, pattern, show, toIso } = MODES[mode];
  const picker = {
    mode,
    value: parseISO(toIso(value)),
    onValueChange: (_event: unknown, picked: Date) => onChange(format(picked, pattern)),
  };
  const close = (): void => setOpen(false);
  return (
    <Field {...text}>
      <Touchable
        aria-label={`${text.label}: ${show(value)}`}
        onPress={() =>
          Platform.OS === 'android' ? DateTimePickerAndroid.open({ ...picker, is24Hour: true }) : setOpen(true)
        }
        style={[outlineStyle(text.error), tw`gap-2 px-3`]}
      >
        <Text style={tw`flex-1 py-2`}>{show(value)}</Text>
        <Icon glyph={icon} />
      </Touchable>
      {open && (
        <Dialog
          title={text.label}
          onClose={close}
          actions={<Button compact label="Done" onPress={close} style={tw`grow`} />}
        >
          <DateTimePicker
            {...picker}
            display="spinner"
            locale="en-GB"
            themeVariant="light"
            textColor={COLOURS.ink}
            style={tw`self-center`}
          />
        </Dialog>
      )}
    </Field>
  );
}
