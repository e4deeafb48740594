import NativeSpeech, { type VoiceOptions } from '@mhpdev/react-native-speech';
import { AccessibilityInfo, Platform } from 'react-native';
import { getLocales } from 'react-native-localize';

import { createMutex } from '../utils/mutex';
import type { Speech } from './types';

const FALLBACK_LANGUAGE = 'en-US';
// The normal rate. The library's default is 0.5 on both platforms, which is half speed on Android.
const SPEECH_RATE = Platform.OS === 'android' ? 1 : 0.5;

// Calls run in order, so that a `stop` is never overtaken by an earlier `speak`.
const runExclusively = createMutex();

/** The texts are English. The phone's own English voice is the likeliest to be installed. */
function getVoiceOptions(): VoiceOptions {
  const englishLocale = getLocales().find(({ languageCode }) => languageCode === 'en');
  return {
    language: englishLocale?.languageTag ?? FALLBACK_LANGUAGE,
    rate: SPEECH_RATE,
    ducking: true,
  };
}

/** The system's text-to-speech. It is silent under a screen reader, which reads the same steps. */
export const speech: Speech = {
  speak: (text) =>
    runExclusively(async () => {
      await NativeSpeech.stop();
      if (!(await AccessibilityInfo.isScreenReaderEnabled())) {
        await NativeSpeech.speak(text, getVoiceOptions());
      }
    }),
  stop: () => runExclusively(() => NativeSpeech.stop()),
};
