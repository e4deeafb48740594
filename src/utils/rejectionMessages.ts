import type { Schemas } from '../types/api';

interface RejectionMessage {
  title: string;
  tip: string;
}

export const REJECTION_MESSAGES: Record<Schemas['RejectionReason'], RejectionMessage> = {
  no_face: {
    title: "We couldn't find a face",
    tip: 'Use a photo that shows your whole face, with nothing covering it.',
  },
  several_faces: {
    title: 'We saw more than one face',
    tip: 'Use a photo of just you, away from mirrors and posters.',
  },
  too_small: {
    title: 'Your face is a little far away',
    tip: 'Come closer, until your face fills the oval.',
  },
  too_close: {
    title: 'Your face is a little close',
    tip: "Hold the phone at arm's length. Up close, the lens stretches your features.",
  },
  cut_off: {
    title: 'Part of your face is out of the photo',
    tip: 'Keep your forehead, cheeks and chin inside the oval.',
  },
  too_dark: {
    title: 'The photo needs more light',
    tip: 'Face a window or a lamp, so that the light is in front of you.',
  },
  overexposed: {
    title: 'The light is too strong',
    tip: 'Step out of direct sun, and leave the flash off.',
  },
  blurred: {
    title: 'The photo is blurred',
    tip: 'Wipe the lens, hold the phone still and leave filters off.',
  },
  turned_away: {
    title: 'Your head is turned away',
    tip: 'Look straight at the camera, with the phone at eye level.',
  },
  no_colour: {
    title: 'The photo is in black and white',
    tip: 'Use a colour photo with filters off, so that we can see your skin as it is.',
  },
  upside_down: {
    title: 'The photo is upside down',
    tip: 'Hold your phone upright, or rotate the photo in your gallery and choose it again.',
  },
  face_covered: {
    title: 'Something is covering your face',
    tip: 'Take off sunglasses or a mask, and keep hands and hair clear. Clear glasses and head coverings are fine.',
  },
};

/** A reason that a newer server added gets general advice. */
export function getRejectionMessage(reason: string | null): RejectionMessage {
  const messages: Partial<Record<string, RejectionMessage>> = REJECTION_MESSAGES;
  return (
    messages[reason ?? ''] ?? {
      title: "We couldn't measure this photo",
      tip: 'Try a clear photo in even light, looking straight at the camera.',
    }
  );
}
