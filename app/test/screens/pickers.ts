import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { happen } from '../support';
import { tap } from './controls';

/** Picks a moment on the device's own clock with the phone's picker. Gives what the picker was opened with. */
export async function pick(field, localIso) {
  await tap(field);
  const isAndroid = Platform.OS === 'android';
  const picker = isAndroid
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType('DateTimePicker').props;
  await happen(() => picker.onValueChange({}, new Date(localIso)));
  if (!isAndroid) await tap('Done');
  return picker;
}
