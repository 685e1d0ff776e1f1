// The answers here are those of each library's native source. The picker's own JavaScript runs as it is.
import { fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { DateTimeInput } from '../../lib/components/forms/DateTimeInput';
import { PinMap } from '../../lib/components/map/PinMap';
import { useReportFiles } from '../../lib/hooks/reports/useReportFiles';
import { setApiSession } from '../../lib/services/apiClient';
import { shareText } from '../../lib/services/textSharing';
import { useNoticeStore } from '../../lib/stores/noticeStore';
import { happen, SERVER_ADDRESS } from '../support';
import { tap } from './controls';

const mockAndroidDialog = jest.fn();
jest.unmock('@react-native-community/datetimepicker');
jest.mock('@react-native-community/datetimepicker/src/specs/DateTimePickerNativeComponent', () => 'NativePicker');
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  open: (options) => mockAndroidDialog(options),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({
  open: (options) => mockAndroidDialog(options),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));

test.each([
  ['date', '2026-03-28', '2026-03-29T00:00', '2026-03-29'],
  ['date', '2026-03-28', '2025-12-31T23:59', '2025-12-31'],
  ['time', '22:00', '2026-01-15T00:05', '00:05'],
])(
  'the %s picker, opened on %s, gives %s as %s, and nothing when it is dismissed',
  async (mode, value, moment, text) => {
    const onChange = jest.fn();
    const picked = new Date(moment);
    const answer = { timestamp: picked.getTime(), utcOffset: -picked.getTimezoneOffset() };
    render(<DateTimeInput label="When" mode={mode} value={value} onChange={onChange} />);

    mockAndroidDialog.mockResolvedValue({ action: 'dismissedAction' });
    await tap(/^When/);
    if (Platform.OS === 'ios') await tap('Done');
    expect(onChange).not.toHaveBeenCalled();

    mockAndroidDialog.mockResolvedValue({ action: `${mode}SetAction`, ...answer });
    await tap(/^When/);
    if (Platform.OS === 'ios') fireEvent(screen.UNSAFE_getByType('NativePicker'), 'change', { nativeEvent: answer });
    expect(onChange.mock.calls).toEqual([[text]]);
  },
);

test('a tap on the map, on a point of interest, and the end of a drag each place the pin', () => {
  const onPlace = jest.fn();
  render(<PinMap label="Map" height={200} pins={[{ id: 'a', name: 'A', lat: 1, lng: 2 }]} onPlace={onPlace} />);
  const [map, marker] = ['MapView', 'Marker'].map((type) => screen.UNSAFE_getByType(type).props);
  const event = (latitude, more) => ({
    nativeEvent: { coordinate: { latitude, longitude: -3.5 }, position: { x: 10, y: 20 }, ...more },
  });
  map.onPress(event(50, { action: 'press' }));
  // Android sends this in place of a press.
  map.onPoiClick(event(51, { placeId: 'place', name: 'Farm shop' }));
  marker.onDragEnd(event(52, { id: 'unknown' }));
  expect(onPlace.mock.calls).toEqual([50, 51, 52].map((lat) => [{ lat, lng: -3.5 }]));
});

test('the share sheet holds the buttons while it is up, closing it is no failure, and a refusal is shown', async () => {
  setApiSession({ server: SERVER_ADDRESS, token: 'token', onRefusal() {} });
  const report = { id: 'r', plantName: 'North', type: 'alarms', periodStart: '2026-01-01', periodEnd: '2026-01-31' };
  const { result } = renderHook(() => useReportFiles(report));
  const notices = () => useNoticeStore.getState().notices;

  // Both systems answer null once the sheet closes, whether or not anything was shared.
  let close;
  shareAsync.mockReturnValueOnce(new Promise((resolve) => (close = () => resolve(null))));
  await happen(() => result.current.run('pdf'));
  expect(result.current.busy).toBe('pdf');
  await happen(close);
  expect([result.current.busy, notices()]).toEqual([null, []]);

  const busy = new Error('Another share request is being processed now.');
  shareAsync.mockRejectedValueOnce(Object.assign(busy, { code: 'ERR_SHARING_IN_PROGRESS' }));
  await happen(() => result.current.run('csv'));
  expect([result.current.busy, JSON.stringify(notices())]).toEqual([null, expect.stringContaining('Another share')]);

  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction', activityType: null });
  await expect(shareText('An invite')).resolves.toBeUndefined();
});
