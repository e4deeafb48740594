import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FooterLink } from '../../components/FooterLink';
import { LegalLinks } from '../../containers/LegalLinks';

interface PaywallLinksProps {
  canRestore: boolean;
  onRestore(): void;
}

/** What the stores require beside a subscription: renewal terms, restore, terms and privacy. */
export function PaywallLinks({ canRestore, onRestore }: PaywallLinksProps): ReactElement {
  return (
    <View>
      <AppText variant="caption" color="textCaption" align="center">
        Renews until you cancel in your store account.
      </AppText>
      <LegalLinks>
        <FooterLink label="Restore purchase" disabled={!canRestore} onPress={() => onRestore()} />
      </LegalLinks>
    </View>
  );
}
