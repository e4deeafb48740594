import type { ChatMessage, User } from '../types/api';

const MORNING_START_HOUR = 4;
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 17;

const SKIN_PROMPTS: Record<NonNullable<User['skinType']>, string> = {
  dry: 'Tips for dry skin',
  oily: 'Tips for oily skin',
  combination: 'Tips for combination skin',
  normal: 'Tips for normal skin',
  unsure: 'How do I find out my skin type?',
};

const GOAL_PROMPTS: Record<User['goals'][number], string> = {
  skin: 'How do I get glowing skin?',
  jawline: 'How do I get a more defined jawline?',
  puffiness: 'Why is my face puffy in the morning?',
  symmetry: 'Can I make my face more symmetrical?',
  habits: 'How do I stay consistent?',
};

interface PromptContext {
  user: User;
  hasScan: boolean;
  hasActivePlan: boolean;
  hour: number;
}

/** Counts as the server does: Unicode code points, after trimming. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

export function isCrisisReply(message: ChatMessage | undefined): boolean {
  return message?.category === 'self_harm' || message?.category === 'eating_disorder';
}

function getTaskPrompt(hour: number): string {
  if (hour < MORNING_START_HOUR || hour >= EVENING_START_HOUR) {
    return "What's left tonight?";
  }
  return hour < AFTERNOON_START_HOUR ? "What's left this morning?" : "What's left today?";
}

export function createPrompts({ user, hasScan, hasActivePlan, hour }: PromptContext): string[] {
  const scanPrompt = user.hideScores ? 'What should I focus on?' : 'Explain my scores';
  return [
    hasActivePlan ? getTaskPrompt(hour) : 'A routine for beginners',
    ...(hasScan ? [scanPrompt] : []),
    SKIN_PROMPTS[user.skinType ?? 'unsure'],
    ...user.goals.map((goal) => GOAL_PROMPTS[goal]),
    'Which SPF should I use?',
  ];
}
