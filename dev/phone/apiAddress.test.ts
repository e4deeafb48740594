import { getDevApiBaseUrl } from './apiAddress';

test.each([
  ['the iOS simulator', 'localhost'],
  ['the Android emulator', '10.0.2.2'],
  ['a phone on Wi-Fi', '192.168.1.20'],
  ['a phone on IPv6', '[fd00::1]'],
])("%s finds the server on Metro's host", (_device, host) => {
  const bundleUrl = `http://${host}:8081/dev/phone/index.bundle?dev=true`;
  expect(getDevApiBaseUrl(bundleUrl)).toBe(`http://${host}:8000`);
});

test('a bundle from a file names the missing step', () => {
  expect(() => getDevApiBaseUrl('file:///Aglow.app/main.jsbundle')).toThrow('npm run dev');
});
