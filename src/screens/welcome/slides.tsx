import Flame from 'lucide-react-native/icons/flame';
import Flower from 'lucide-react-native/icons/flower-2';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Moon from 'lucide-react-native/icons/moon';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { Circle } from 'react-native-svg';

import type { IconSource } from '../../components/Icon';
import type { Expression } from '../../components/illustrations/expression';
import { Mirrored } from '../../components/illustrations/Mirrored';
import { MovementGuide } from '../../components/illustrations/MovementGuide';
import type { PortraitPresetName } from '../../components/illustrations/Portrait';
import { colors, type ColorName } from '../../config/theme';

export interface Callout {
  label: string;
  icon: IconSource;
  iconColor: ColorName;
  side: 'left' | 'right';
  /** The distance from the portrait's top, as a share of its height. */
  top: `${number}%`;
}

export interface Slide {
  title: string;
  message: string;
  preset: PortraitPresetName;
  expression?: Expression;
  /** SVG elements in the portrait's coordinates. */
  overlay?: ReactNode;
  callouts: Callout[];
}

// prettier-ignore
const LEFT_LANDMARKS = [
  [150, 108], [109, 124], [81, 170], [83, 212], [102, 256], [150, 288], [150, 220], [124, 246],
];

const LANDMARK_DOTS = (
  <Mirrored>
    {LEFT_LANDMARKS.map(([x, y]) => (
      <Circle key={`${x},${y}`} cx={x} cy={y} r={2.8} fill={colors.text} />
    ))}
  </Mirrored>
);

// prettier-ignore
const JAW_ARROWS = <MovementGuide drawing={{ arrow: [[139, 278], [98, 262], [88, 212]] }} />;

export const SLIDES: Slide[] = [
  {
    title: "One selfie.\nA plan that's yours.",
    message: "See what's working, and what to try next.",
    preset: 'bun',
    overlay: LANDMARK_DOTS,
    callouts: [
      { label: 'Skin', icon: Sparkles, iconColor: 'accentText', side: 'left', top: '53%' },
      { label: 'Jawline', icon: ScanFace, iconColor: 'accentEnd', side: 'right', top: '73%' },
    ],
  },
  {
    title: 'Small habits,\nmorning and night.',
    message: 'A simple checklist for each of 30 days.',
    preset: 'fade',
    expression: { smile: 1, grin: 0.8 },
    callouts: [
      { label: 'Cleanse', icon: Sunrise, iconColor: 'gold', side: 'left', top: '66%' },
      { label: 'Day 9', icon: Flame, iconColor: 'accentEnd', side: 'right', top: '14%' },
      { label: 'Moisturise', icon: Moon, iconColor: 'night', side: 'right', top: '78%' },
    ],
  },
  {
    title: 'Face yoga, and\na coach who listens.',
    message: 'Calm minutes, and answers any time.',
    preset: 'waves',
    expression: { smile: 0.6, eyeClosure: 1 },
    overlay: JAW_ARROWS,
    callouts: [
      { label: '3 min', icon: Flower, iconColor: 'accentText', side: 'left', top: '22%' },
      { label: 'Ask Aglow', icon: MessageCircle, iconColor: 'success', side: 'right', top: '78%' },
    ],
  },
];
