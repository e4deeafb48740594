import { Platform } from 'react-native';

/** Defines tests that only the Jest project of `platform` runs. */
export function describeOn(platform: 'ios' | 'android', defineTests: () => void): void {
  if (Platform.OS === platform) {
    describe(`on ${platform}`, defineTests);
  }
}
