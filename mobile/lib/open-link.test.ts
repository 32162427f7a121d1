import { openURL } from 'expo-linking';
import { openLink } from './open-link';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

beforeEach(() => jest.mocked(openURL).mockClear());

it.each([
  'http://example.com',
  'HTTPS://example.com/cv',
  'mailto:a@example.com',
  'tel:+493023125017',
])('opens %s', async (url) => {
  await openLink(url);
  expect(openURL).toHaveBeenCalledWith(url);
});

it.each([
  'javascript:alert(1)//https://example.com',
  'intent://scan#Intent;end',
  'file:///photo.jpg',
  'data:text/html,hello',
  'eloba://settings',
  'sms:+493023125017',
  'telprompt:123',
  'app:\nhttps://example.com',
  '//example.com',
  '',
])('refuses %j', async (url) => {
  await expect(openLink(url)).rejects.toMatchObject({ code: 'forbidden' });
  expect(openURL).not.toHaveBeenCalled();
});
