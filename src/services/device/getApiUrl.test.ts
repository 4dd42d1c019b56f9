import { getApiUrl } from './getApiUrl';

it('prefers API_URL to the Metro host', () => {
  const config = { hostUri: '192.168.1.20:8081', extra: { apiUrl: 'https://api.example.com' } };

  expect(getApiUrl(config)).toBe('https://api.example.com');
});

it('removes a trailing slash from API_URL', () => {
  expect(getApiUrl({ extra: { apiUrl: 'https://api.example.com/' } })).toBe(
    'https://api.example.com',
  );
});

it.each([
  ['192.168.1.20:8081', 'http://192.168.1.20:8080'],
  ['[fd00::20]:8081', 'http://[fd00::20]:8080'],
])('uses port 8080 of the Metro host %s', (hostUri, expected) => {
  expect(getApiUrl({ hostUri })).toBe(expected);
});

it('throws without API_URL and a Metro host', () => {
  expect(() => getApiUrl({})).toThrow('API_URL must be set when the app is built for release');
});
