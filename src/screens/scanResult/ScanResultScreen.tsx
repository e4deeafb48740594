import Info from 'lucide-react-native/icons/info';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StackHeader } from '../../components/StackHeader';
import { StateView } from '../../components/StateView';
import { BuildPlanButton } from '../../containers/BuildPlanButton';
import { useScanDetails } from '../../hooks/useScanDetails';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { scanOpened } from '../../store/scans/slice';
import { DeleteScanButton } from './DeleteScanButton';
import { ResultContent } from './ResultContent';

export function ScanResultScreen({
  navigation,
  route,
}: StackScreenProps<'ScanResult'>): ReactElement {
  const { scanId } = route.params;
  const scan = useScanDetails(scanId);
  const dispatch = useAppDispatch();

  useEffect(() => {
    dispatch(scanOpened(scanId));
  }, [dispatch, scanId]);

  const header = (
    <StackHeader title="Your scan" onClose={navigation.goBack}>
      {scan && <DeleteScanButton scanId={scanId} onDeleted={navigation.goBack} />}
    </StackHeader>
  );
  const footer = scan && (
    <>
      <View style={styles.disclaimer}>
        <Icon source={Info} size={14} color="textCaption" />
        <AppText variant="caption" color="textCaption" style={styles.disclaimerText}>
          Guidance, not medical advice or a measure of worth.
        </AppText>
      </View>
      <BuildPlanButton scanId={scanId} />
    </>
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      {scan && <ResultContent scan={scan} />}
      {scan === null && (
        <StateView
          icon={ScanFace}
          tone="neutral"
          title="This scan is no longer here"
          message="It may have been deleted on another phone."
        >
          <Button variant="secondary" label="Go back" onPress={navigation.goBack} />
        </StateView>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  disclaimer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  disclaimerText: { flexShrink: 1 },
});
