import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../config/theme';
import { AppText } from './AppText';
import type { IconSource } from './Icon';
import { IconBadge, type Tone } from './IconBadge';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowContent {
  label: string;
  description?: string;
  icon: IconSource;
  tone?: Tone;
}

interface ListRowProps extends ListRowContent, TouchableProps {
  /** What the trailing edge shows. */
  children: ReactNode;
}

/** A pressable row of a settings list. */
export function ListRow({
  label,
  description,
  icon,
  tone,
  children,
  ...touchableProps
}: ListRowProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={description}
      style={styles.row}
      {...touchableProps}
    >
      <IconBadge icon={icon} tone={tone} size={36} />
      <View style={styles.text}>
        <AppText variant="strong" color={tone === 'error' ? 'error' : 'text'}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textCaption">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.small,
  },
  text: { flex: 1 },
});
