import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FooterLink } from '../components/FooterLink';
import { useAppDispatch } from '../store/hooks';
import { openLegalPage } from '../store/privacy/thunks';

/** A row of links to the terms and the privacy notice, after any `children`. */
export function LegalLinks({ children }: { children?: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <View style={styles.links}>
      {children}
      <FooterLink role="link" label="Terms" onPress={() => dispatch(openLegalPage('terms'))} />
      <FooterLink role="link" label="Privacy" onPress={() => dispatch(openLegalPage('privacy'))} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
