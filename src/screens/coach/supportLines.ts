export interface SupportLine {
  name: string;
  description: string;
  number: string;
  /** Set for a line that is reached by text: the word to send first, or an empty string. */
  textKeyword?: string;
}

export interface RegionalSupport {
  regionName: string;
  emergencyNumber: string;
  lines: SupportLine[];
}

export const HELPLINE_DIRECTORY_URL = 'https://findahelpline.com';

const FOR_ANYONE = 'For anyone, day or night';
const FOR_YOUNG_PEOPLE = 'For children and young people';
const BY_TEXT = "If you'd rather text";

const SAMARITANS: SupportLine = { name: 'Samaritans', description: FOR_ANYONE, number: '116 123' };

/** Keyed by ISO 3166-1 alpha-2 code. Check each number with its provider before a release. */
export const SUPPORT_BY_REGION: Partial<Record<string, RegionalSupport>> = {
  AU: {
    regionName: 'Australia',
    emergencyNumber: '000',
    lines: [
      { name: 'Lifeline', description: FOR_ANYONE, number: '13 11 14' },
      { name: 'Kids Helpline', description: FOR_YOUNG_PEOPLE, number: '1800 55 1800' },
    ],
  },
  BR: {
    regionName: 'Brazil',
    emergencyNumber: '192',
    lines: [{ name: 'CVV', description: FOR_ANYONE, number: '188' }],
  },
  CA: {
    regionName: 'Canada',
    emergencyNumber: '911',
    lines: [
      { name: 'Suicide Crisis Helpline', description: FOR_ANYONE, number: '988' },
      { name: 'Kids Help Phone', description: FOR_YOUNG_PEOPLE, number: '1-800-668-6868' },
      { name: 'Suicide Crisis Helpline', description: BY_TEXT, number: '988', textKeyword: '' },
    ],
  },
  DE: {
    regionName: 'Germany',
    emergencyNumber: '112',
    lines: [
      { name: 'TelefonSeelsorge', description: FOR_ANYONE, number: '0800 111 0 111' },
      { name: 'Nummer gegen Kummer', description: FOR_YOUNG_PEOPLE, number: '116 111' },
    ],
  },
  ES: {
    regionName: 'Spain',
    emergencyNumber: '112',
    lines: [
      { name: 'Línea 024', description: FOR_ANYONE, number: '024' },
      { name: 'ANAR', description: FOR_YOUNG_PEOPLE, number: '900 20 20 10' },
    ],
  },
  FR: {
    regionName: 'France',
    emergencyNumber: '112',
    lines: [
      { name: 'Prévention du suicide', description: FOR_ANYONE, number: '3114' },
      { name: 'Allô Enfance en Danger', description: FOR_YOUNG_PEOPLE, number: '119' },
    ],
  },
  GB: {
    regionName: 'the UK',
    emergencyNumber: '999',
    lines: [
      SAMARITANS,
      { name: 'Childline', description: FOR_YOUNG_PEOPLE, number: '0800 1111' },
      { name: 'Shout', description: BY_TEXT, number: '85258', textKeyword: 'SHOUT' },
    ],
  },
  IE: {
    regionName: 'Ireland',
    emergencyNumber: '112',
    lines: [
      SAMARITANS,
      { name: 'Childline', description: FOR_YOUNG_PEOPLE, number: '1800 66 66 66' },
    ],
  },
  IN: {
    regionName: 'India',
    emergencyNumber: '112',
    lines: [
      { name: 'Tele-MANAS', description: FOR_ANYONE, number: '14416' },
      { name: 'Child Helpline', description: FOR_YOUNG_PEOPLE, number: '1098' },
    ],
  },
  NL: {
    regionName: 'the Netherlands',
    emergencyNumber: '112',
    lines: [
      { name: '113 Zelfmoordpreventie', description: FOR_ANYONE, number: '0800-0113' },
      { name: 'Kindertelefoon', description: FOR_YOUNG_PEOPLE, number: '0800-0432' },
    ],
  },
  NZ: {
    regionName: 'New Zealand',
    emergencyNumber: '111',
    lines: [
      { name: 'Need to talk?', description: FOR_ANYONE, number: '1737' },
      { name: 'Youthline', description: FOR_YOUNG_PEOPLE, number: '0800 376 633' },
    ],
  },
  SG: {
    regionName: 'Singapore',
    emergencyNumber: '995',
    lines: [{ name: 'Samaritans of Singapore', description: FOR_ANYONE, number: '1767' }],
  },
  US: {
    regionName: 'the US',
    emergencyNumber: '911',
    lines: [
      { name: 'Suicide & Crisis Lifeline', description: FOR_ANYONE, number: '988' },
      { name: 'Crisis Text Line', description: BY_TEXT, number: '741741', textKeyword: 'HOME' },
      { name: 'Childhelp', description: 'If someone is hurting you', number: '1-800-422-4453' },
    ],
  },
  ZA: {
    regionName: 'South Africa',
    emergencyNumber: '112',
    lines: [{ name: 'Suicide Crisis Line', description: FOR_ANYONE, number: '0800 567 567' }],
  },
};

export function getContactLabel({ number, textKeyword }: SupportLine): string {
  if (textKeyword === undefined) {
    return `Call ${number}`;
  }
  return textKeyword === '' ? `Text ${number}` : `Text ${textKeyword} to ${number}`;
}

export function getContactUrl({ number, textKeyword }: SupportLine): string {
  return `${textKeyword === undefined ? 'tel' : 'sms'}:${number.replace(/\D/g, '')}`;
}
