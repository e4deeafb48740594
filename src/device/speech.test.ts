import NativeSpeech from '@mhpdev/react-native-speech';
import { AccessibilityInfo, Platform } from 'react-native';
import { getLocales } from 'react-native-localize';

import { speech } from './speech';

jest.mock('@mhpdev/react-native-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('react-native-localize', () => ({ getLocales: jest.fn() }));

function setLanguageTags(...languageTags: string[]) {
  (getLocales as jest.Mock).mockReturnValue(
    languageTags.map((languageTag) => ({ languageTag, languageCode: languageTag.slice(0, 2) })),
  );
}

function getLastOptions() {
  return jest.mocked(NativeSpeech.speak).mock.lastCall?.[1];
}

beforeEach(() => {
  jest.clearAllMocks();
  setLanguageTags('en-GB');
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(false);
});

test("speech ducks other audio, at the platform's normal rate", async () => {
  await speech.speak('Smile');
  expect(getLastOptions()).toMatchObject({ ducking: true, rate: Platform.OS === 'ios' ? 0.5 : 1 });
});

test.each([
  [['fr-FR', 'en-IN'], 'en-IN'],
  [['fr-FR'], 'en-US'],
])('a phone with the languages %j speaks %s', async (languageTags, expectedLanguage) => {
  setLanguageTags(...languageTags);
  await speech.speak('Smile');
  expect(getLastOptions()).toMatchObject({ language: expectedLanguage });
});

test('nothing is spoken under a screen reader', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
  await speech.speak('Smile');
  expect(NativeSpeech.speak).not.toHaveBeenCalled();
});

test('a stop that follows a pending utterance reaches the engine after it', async () => {
  await Promise.all([speech.speak('Smile'), speech.stop()]);
  const [speakOrder] = jest.mocked(NativeSpeech.speak).mock.invocationCallOrder;
  const stopOrder = jest.mocked(NativeSpeech.stop).mock.invocationCallOrder.at(-1);
  expect(stopOrder).toBeGreaterThan(speakOrder!);
});
