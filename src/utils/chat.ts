import type { ChatMessage, User } from '../types/api';

type Category = ChatMessage['category'];

const ORDINARY_CATEGORIES: Category[] = ['answer', 'off_topic', 'unknown'];
const FEELING_CATEGORIES: Category[] = [
  'self_harm',
  'eating_disorder',
  'self_worth',
  'possible_distress',
];

const TASK_PROMPTS = { morning: "What's left this morning?", night: "What's left tonight?" };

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
  /** Null without a plan. */
  dueSlot: keyof typeof TASK_PROMPTS | null;
}

/** Counts as the server does: Unicode code points, after trimming. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

/** A referral or a reply about feelings. The server gives these past the daily limit. */
export function isSupportiveReply({ category }: ChatMessage): boolean {
  return category !== null && !ORDINARY_CATEGORIES.includes(category);
}

export function isAboutFeelings({ category }: ChatMessage): boolean {
  return category !== null && FEELING_CATEGORIES.includes(category);
}

export function getVisibleText(message: ChatMessage, hideScores: boolean): string {
  return (hideScores && message.textWithoutScores) || message.text;
}

export function createPrompts({ user, hasScan, dueSlot }: PromptContext): string[] {
  const scanPrompt = user.hideScores ? 'What should I focus on?' : 'Explain my scores';
  return [
    ...(dueSlot ? [TASK_PROMPTS[dueSlot], 'Is this working?'] : ['A routine for beginners']),
    ...(hasScan ? [scanPrompt] : []),
    SKIN_PROMPTS[user.skinType ?? 'unsure'],
    ...user.goals.map((goal) => GOAL_PROMPTS[goal]),
    'Which SPF should I use?',
  ];
}
