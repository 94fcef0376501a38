import { clipboardModule, hapticsModule, screenCaptureModule } from './test/expoModules';

import { logError } from '@fiveline/client/logError.js';
import { waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { clipboard, haptics, screenCapture, sharing } from './systemServices';

test('reads the clipboard', async () => {
  clipboardModule.getStringAsync.mockResolvedValue('48213');

  expect(await clipboard.getText()).toBe('48213');
});

test('writes the clipboard', async () => {
  await clipboard.setText('48213');

  expect(clipboardModule.setStringAsync.mock.lastCall[0]).toBe('48213');
});

test('shares the text and nothing else', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharing.shareText('48213');

  expect(Share.share).toHaveBeenCalledWith({ message: '48213' });
});

test('plays a light impact', () => {
  haptics.playImpact();

  expect(hapticsModule.impactAsync).toHaveBeenCalledWith('light');
});

test('logs a failed impact', async () => {
  const error = new Error('No vibrator');
  hapticsModule.impactAsync.mockRejectedValueOnce(error);

  haptics.playImpact();

  await waitFor(() => expect(logError).toHaveBeenCalledWith('playImpact', error));
});

test('blocks capture until the last key is released', async () => {
  await screenCapture.preventCapture('message');
  await screenCapture.preventCapture('compose');

  await screenCapture.allowCapture('message');
  const earlyAllowCount = screenCaptureModule.allowScreenCapture.mock.calls.length;
  await screenCapture.allowCapture('compose');

  expect(screenCaptureModule.preventScreenCapture).toHaveBeenCalled();
  expect(earlyAllowCount).toBe(0);
  expect(screenCaptureModule.allowScreenCapture).toHaveBeenCalledTimes(1);
});
