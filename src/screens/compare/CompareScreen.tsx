import Columns2 from 'lucide-react-native/icons/columns-2';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Portrait } from '../../components/illustrations/Portrait';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StackHeader } from '../../components/StackHeader';
import { StateView } from '../../components/StateView';
import { radii, spacing } from '../../config/theme';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectDoneScans } from '../../store/scans/slice';
import { selectIsPremium } from '../../store/session/slice';
import { Comparison } from './Comparison';

function PortraitPair(): ReactElement {
  return (
    <View style={styles.pair}>
      <Portrait
        preset="waves"
        expression={{ smile: 0.1 }}
        style={[styles.portrait, styles.before]}
      />
      <Portrait
        preset="waves"
        expression={{ smile: 0.9 }}
        style={[styles.portrait, styles.after]}
      />
    </View>
  );
}

export function CompareScreen({ navigation }: StackScreenProps<'Compare'>): ReactElement {
  const isPremium = useAppSelector(selectIsPremium);
  const scans = useAppSelector(selectDoneScans);
  return (
    <ScrollScreen header={<StackHeader title="Compare" onBack={navigation.goBack} />}>
      {!isPremium && (
        <StateView
          illustration={<PortraitPair />}
          title="See your before and after"
          message="Premium lines up any two of your scans and shows what has really changed."
        >
          <Button
            icon={Crown}
            label="Unlock with Premium"
            onPress={() => navigation.navigate('Paywall', { reason: 'compare' })}
          />
        </StateView>
      )}
      {isPremium && scans.length < 2 && (
        <StateView
          icon={Columns2}
          title="Two scans make a comparison"
          message="Leave about a week between them, and use the same spot and light."
        >
          <Button label="Take a scan" onPress={() => navigation.navigate('Scan')} />
        </StateView>
      )}
      {isPremium && <Comparison scans={scans} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.tiny, paddingVertical: spacing.small },
  portrait: { width: 136, height: 190, borderRadius: radii.leadCard },
  before: { transform: [{ rotate: '-4deg' }] },
  after: { transform: [{ rotate: '4deg' }] },
});
