import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../config/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Keeps an eleven-letter word on one line of a tile on a small phone. */
const MAX_LABEL_FONT_SCALE = 1.1;

export interface PictureChoice<Value> {
  value: Value;
  label: string;
  picture: ReactNode;
}

interface PictureChoicesProps<Value> {
  label: string;
  choices: PictureChoice<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

/** Radio buttons as picture tiles, three to a row. */
export function PictureChoices<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: PictureChoicesProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {choices.map((choice) => (
        <Touchable
          key={choice.value}
          role="radio"
          aria-label={choice.label}
          aria-checked={choice.value === value}
          onPress={() => onChange(choice.value)}
          style={styles.cell}
        >
          <View style={[styles.tile, choice.value === value && styles.selectedTile]}>
            {choice.picture}
            <AppText
              variant="chip"
              align="center"
              color={choice.value === value ? 'onAccent' : 'text'}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              style={styles.label}
            >
              {choice.label}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.tiny },
  cell: { width: '33.33%', padding: spacing.tiny },
  tile: {
    flexGrow: 1,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.transparent,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { paddingVertical: spacing.small },
});
