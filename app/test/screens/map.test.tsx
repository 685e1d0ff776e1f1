import { SECOND } from '@biogas/core';
import { screen } from '@testing-library/react-native';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Platform } from 'react-native';
import { device, happen, pass, renderApp, server } from '../support';
import { button, tap, type } from './controls';

const map = () => screen.UNSAFE_queryByType('MapView');
const marker = () => screen.UNSAFE_getByType('Marker').props;
const at = (latitude, longitude) => ({ nativeEvent: { coordinate: { latitude, longitude } } });
const typed = () => ['Latitude', 'Longitude'].map((label) => screen.getByLabelText(label).props.value);

async function addPlant() {
  await renderApp('admin');
  await tap('Add plant');
}

test('the map starts around its plants, marks an alert, and opens a plant from its pin', async () => {
  const methane = server.addParameter(server.addPlant({ lat: 52.5, lng: 13.4 }));
  server.postReading(methane, 95.5);
  server.openAlert(methane);
  await renderApp('viewer');
  await tap('Show map');
  expect(map().props.initialRegion).toMatchObject({ latitude: expect.closeTo(52.5), longitude: expect.closeTo(13.4) });
  expect(marker()).toMatchObject({ title: 'Northfield', description: 'Online · 1 alert', draggable: false });
  await happen(marker().onCalloutPress);
  expect(screen.getByRole('tab', { name: 'Live' })).toBeOnTheScreen();
});

test('with no Google key, Android mounts no map and offers coordinates; iOS needs no key', async () => {
  const hasMap = Platform.OS === 'ios';
  device.extra = {};
  server.addPlant({ lat: 52.5, lng: 13.4 });
  await renderApp('admin');
  await tap('Show map');
  expect(map() !== null).toBe(hasMap);
  expect(screen.queryByText('52.5, 13.4') === null).toBe(hasMap);
  await tap('Show list');
  await tap('Add plant');
  expect(map() !== null).toBe(hasMap);
  await tap('Use my location');
  expect(typed()).toEqual(['52.52', '13.405']);
});

test('the pin and the coordinates follow each other, and nothing asks for location unbidden', async () => {
  await addPlant();
  await happen(() => map().props.onPress(at(48.1371079, 11.5753822)));
  expect(typed()).toEqual(['48.13711', '11.57538']);
  await happen(() => marker().onDragEnd(at(0, -3)));
  expect(typed()).toEqual(['0', '-3']);
  await type('Latitude', '50,5');
  expect(marker().coordinate).toEqual({ latitude: 50.5, longitude: -3 });
  await tap('Remove pin');
  expect(typed()).toEqual(['', '']);
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('a denied permission, or a fix that never comes, says to place the pin by hand', async () => {
  device.locationPermission = 'denied';
  await addPlant();
  await tap('Use my location');
  expect(screen.getByText(/^Location is not allowed/)).toBeOnTheScreen();
  expect(getCurrentPositionAsync).not.toHaveBeenCalled();

  device.locationPermission = 'granted';
  getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));
  await tap('Use my location');
  await pass(20 * SECOND);
  expect(screen.getByText(/^This device could not find its position/)).toBeOnTheScreen();
  expect(button('Use my location')).toBeEnabled();
});

test('location that is switched off, or allowed only roughly, says so', async () => {
  await addPlant();
  const unsatisfied = new Error('Location request failed due to unsatisfied device settings');
  getCurrentPositionAsync.mockRejectedValueOnce(
    Object.assign(unsatisfied, { code: 'ERR_LOCATION_SETTINGS_UNSATISFIED' }),
  );
  await tap('Use my location');
  expect(screen.getByText(/^This device could not find its position/)).toBeOnTheScreen();

  const fix = { latitude: 52.5315315, longitude: 13.3894231, altitude: 0, altitudeAccuracy: 0, heading: 0, speed: 0 };
  device.position = { ...fix, accuracy: 2000 };
  await tap('Use my location');
  expect(typed()).toEqual(['52.53153', '13.38942']);
  expect(screen.getByText(/only a rough position/)).toBeOnTheScreen();
  device.position = { ...fix, accuracy: 12.4 };
  await tap('Use my location');
  expect(screen.queryByText(/only a rough position/)).toBeNull();
});
