import type { Speech } from '../../src/device/types';

/** The browser's text-to-speech, with a local voice only: other voices send the text to a server. */
export const speech: Speech = {
  async speak(text) {
    speechSynthesis.cancel();
    const voice = speechSynthesis
      .getVoices()
      .find(({ lang, localService }) => localService && lang.startsWith('en'));
    if (voice) {
      speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { voice }));
    }
  },
  stop: async () => speechSynthesis.cancel(),
};
