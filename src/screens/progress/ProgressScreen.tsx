import { useNavigation } from '@react-navigation/native';
import Columns2 from 'lucide-react-native/icons/columns-2';
import { useCallback, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { spacing } from '../../config/theme';
import { NoPlanState } from '../../containers/NoPlanState';
import { RestoreState } from '../../containers/RestoreState';
import { SCAN_COLUMN_COUNT, scanGridStyles, ScanTile } from '../../containers/ScanTile';
import { TabScreen } from '../../containers/TabScreen';
import { useTabBarClearance } from '../../hooks/useTabBarClearance';
import { useAppSelector } from '../../store/hooks';
import { selectPlan } from '../../store/plans/selectors';
import { selectDoneScans } from '../../store/scans/slice';
import { selectHasRestored } from '../../store/sync/slice';
import { ProgressSummary } from './ProgressSummary';

export function ProgressScreen(): ReactElement {
  const navigation = useNavigation();
  const scans = useAppSelector(selectDoneScans);
  const hasPlan = useAppSelector((state) => selectPlan(state) !== null);
  const hasRestored = useAppSelector(selectHasRestored);
  const paddingBottom = useTabBarClearance();
  const openScan = useCallback(
    (scanId: string) => navigation.navigate('ScanResult', { scanId }),
    [navigation],
  );

  if (scans.length === 0 && !hasPlan) {
    return (
      <TabScreen>
        <TabHeader title="Progress" />
        {hasRestored ? (
          <NoPlanState
            preset="headscarf"
            title="Your story starts here"
            message="Your first scan is the starting point. Every scan and tick after it shows up here."
          />
        ) : (
          <RestoreState />
        )}
      </TabScreen>
    );
  }
  return (
    <Screen>
      <FlatList
        data={scans}
        numColumns={SCAN_COLUMN_COUNT}
        initialNumToRender={1}
        windowSize={3}
        renderItem={({ item }) => <ScanTile scan={item} onPress={openScan} />}
        ListHeaderComponent={
          <>
            <TabHeader title="Progress">
              <Chip
                icon={Columns2}
                label="Compare"
                onPress={() => navigation.navigate('Compare')}
              />
            </TabHeader>
            <ProgressSummary scans={scans} />
          </>
        }
        ListHeaderComponentStyle={styles.header}
        columnWrapperStyle={scanGridStyles.row}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        showsVerticalScrollIndicator={false}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingTop: spacing.gap },
  header: { gap: spacing.gap, marginBottom: spacing.small },
});
