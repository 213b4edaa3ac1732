import { Linking, Platform, Share } from 'react-native';

import { phoneSystem } from './system';

test('openDirections opens the maps URL of the platform with the name encoded', async () => {
  await phoneSystem.openDirections({ lat: 51.5125, lng: -0.1359, name: 'Olive & Onion (No #1)' });

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=51.5125,-0.1359&dirflg=w&q=Olive%20%26%20Onion%20%28No%20%231%29',
      android: 'geo:0,0?q=51.5125,-0.1359(Olive%20%26%20Onion%20%28No%20%231%29)',
    }),
  );
});

test('openDirections requests transit where the URL supports it', async () => {
  await phoneSystem.openDirections({ lat: 51.5, lng: -0.1, name: 'Bar' }, 'transit');

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=51.5,-0.1&dirflg=r&q=Bar',
      android: 'geo:0,0?q=51.5,-0.1(Bar)',
    }),
  );
});

test('openDirections rejects when no app handles the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found'));

  await expect(phoneSystem.openDirections({ lat: 51.5, lng: -0.1, name: 'Bar' })).rejects.toThrow(
    'No Activity found',
  );
});

test('shareText passes the text to the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await phoneSystem.shareText('The Copper Heron');

  expect(Share.share).toHaveBeenCalledWith({ message: 'The Copper Heron' });
});

test('openSettings opens the system settings', async () => {
  await phoneSystem.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
