import { openBrowserAsync } from 'expo-web-browser';

import { openHttpsUrl } from '@/services/external-links';

jest.mock('expo-web-browser');

it('opens an HTTPS URL', async () => {
  expect(await openHttpsUrl('https://example.com/a')).toBe(true);
  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/a');
});

it.each([
  'http://example.com',
  'perfora://paywall',
  'tel:5550100',
  '//example.com',
  'https://',
  '',
])('refuses "%s"', async (url) => {
  expect(await openHttpsUrl(url)).toBe(false);
  expect(openBrowserAsync).not.toHaveBeenCalled();
});

it('resolves to false when no browser is installed', async () => {
  jest.mocked(openBrowserAsync).mockRejectedValueOnce(new Error('no matching activity'));

  expect(await openHttpsUrl('https://example.com')).toBe(false);
});
