import { requireHttpsApiUrl } from './api-url';

it('takes an HTTPS address', () => {
  expect(requireHttpsApiUrl('https://api.example.com')).toBe('https://api.example.com');
});

it.each([undefined, '', 'http://api.example.com'])('refuses %j, naming the setting', (url) => {
  expect(() => requireHttpsApiUrl(url)).toThrow('EXPO_PUBLIC_API_URL');
});
