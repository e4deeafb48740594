import type { Metric } from '../../utils/scoreChange';
import type { MeasurementLayer } from './MeasuredPhoto';

interface MetricExplanation {
  label: string;
  layers: MeasurementLayer[];
  measured: string;
  canChange: string;
  cannotChange: string;
}

export const METRIC_EXPLANATIONS: Record<Metric, MetricExplanation> = {
  skinClarity: {
    label: 'Skin clarity',
    layers: ['skinZones'],
    measured: 'Spots and marks in the outlined zones, compared with your own surrounding skin.',
    canChange:
      'Gentle cleansing, moisturiser, daily sunscreen and sleep. Give a routine four to eight weeks.',
    cannotChange:
      "Your skin colour isn't scored. Pores and texture are part of all skin, and hormones bring ups and downs that aren't your doing.",
  },
  jawline: {
    label: 'Jawline',
    layers: ['jawLine'],
    measured:
      'How defined the line of your jaw is, allowing for your expression and the angle of your head.',
    canChange:
      'Posture, sleep and morning puffiness can shift it a little. Face yoga may help slightly, though the evidence is thin.',
    cannotChange:
      "Bone structure sets most of it, and no exercise changes bone. A softer jaw isn't a worse one.",
  },
  symmetry: {
    label: 'Symmetry',
    layers: ['midline', 'featurePairs'],
    measured:
      'How closely your eyes, nose, mouth and jaw mirror each other across the dotted line.',
    canChange:
      'Your expression, tension in your jaw or brow, and puffiness from sleeping on one side.',
    cannotChange:
      'Every face differs from left to right. Most of that is how you grew, and other people rarely notice it.',
  },
  potentialScore: {
    label: 'Potential',
    layers: ['faceOutline', 'jawLine', 'midline'],
    measured:
      'A blend of your skin clarity, jawline and symmetry, in which skin counts most. It is a starting point for your plan.',
    canChange: 'Mostly your skin, which responds best to steady daily care.',
    cannotChange:
      "Your bone structure. This number doesn't rate your looks or rank you against anyone.",
  },
};
