import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { openDialer, openDirections, openSmsComposer } from './system-apps';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

it('dials a typed number without its punctuation and trunk prefix', () => {
  openDialer('+49 (0)30 23125-017');
  expect(openURL).toHaveBeenLastCalledWith('tel:+493023125017');
});

it("encodes a text message in the platform's URL form", () => {
  openSmsComposer('+493023125017', 'Kömək & help');
  const prefix = Platform.select({ ios: 'sms:+493023125017&', android: 'sms:+493023125017?' });
  expect(openURL).toHaveBeenLastCalledWith(`${prefix}body=K%C3%B6m%C9%99k%20%26%20help`);
});

it("opens directions in the platform's maps app", () => {
  openDirections({ lat: 51.5, lng: -0.18 });
  const expectedUrl = Platform.select({
    ios: 'maps://?daddr=51.5,-0.18',
    android: 'geo:0,0?q=51.5,-0.18',
  });
  expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
});
