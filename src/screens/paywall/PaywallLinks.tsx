import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { sizes, spacing } from '../../config/theme';
import { useAppDispatch } from '../../store/hooks';
import { openLegalPage } from '../../store/privacy/thunks';

function FooterLink({ label, ...props }: TouchableProps & { label: string }): ReactElement {
  return (
    <Touchable style={styles.link} {...props}>
      <AppText variant="caption" color={props.disabled ? 'textCaption' : 'text'}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface PaywallLinksProps {
  canRestore: boolean;
  onRestore(): void;
}

/** What the stores require beside a subscription: renewal terms, restore, terms and privacy. */
export function PaywallLinks({ canRestore, onRestore }: PaywallLinksProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <View>
      <AppText variant="caption" color="textCaption" align="center">
        Renews until you cancel in your store account.
      </AppText>
      <View style={styles.links}>
        <FooterLink label="Restore purchase" disabled={!canRestore} onPress={() => onRestore()} />
        <FooterLink role="link" label="Terms" onPress={() => dispatch(openLegalPage('terms'))} />
        <FooterLink
          role="link"
          label="Privacy"
          onPress={() => dispatch(openLegalPage('privacy'))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.small,
  },
});
