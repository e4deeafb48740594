import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../config/theme';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

export function FooterLink({ label, ...props }: TouchableProps & { label: string }): ReactElement {
  return (
    <Touchable style={styles.link} {...props}>
      <AppText variant="caption" color={props.disabled ? 'textCaption' : 'text'}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.small,
  },
});
