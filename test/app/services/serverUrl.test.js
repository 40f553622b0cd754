import { parseServerUrl } from '../../../src/services/serverUrl';

test.each([undefined, '', 'rehal.example', 'https://rehal.example/api'])(
  'names the variable when its value is %p',
  (text) => {
    expect(() => parseServerUrl(text)).toThrow('EXPO_PUBLIC_SERVER_URL');
  },
);

test('removes a trailing slash', () => {
  expect(parseServerUrl('http://192.0.2.1:3000/')).toBe('http://192.0.2.1:3000');
});
