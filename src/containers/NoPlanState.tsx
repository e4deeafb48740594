import { useNavigation } from '@react-navigation/native';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../components/Button';
import { Portrait } from '../components/illustrations/Portrait';
import type { PortraitPresetName } from '../components/illustrations/portraitPresets';
import { StateView } from '../components/StateView';
import { radii } from '../config/theme';
import { useAppSelector } from '../store/hooks';
import { selectLatestScan, selectSubmission } from '../store/scans/slice';
import { selectHasUsedScanQuota } from '../store/usage/selectors';
import { BuildPlanButton } from './BuildPlanButton';
import { NextScanCard } from './NextScanCard';
import { ScanPhoto } from './ScanPhoto';
import { ScanStatusCard } from './ScanStatusCard';

const PICTURE_HEIGHT_FRACTION = 0.32;

interface NoPlanStateProps {
  /** Shown until the first scan. */
  title: string;
  message: string;
  preset: PortraitPresetName;
}

/** Leads a member who has no plan to the next step: the first scan, then building the plan. */
export function NoPlanState({ title, message, preset }: NoPlanStateProps): ReactElement {
  const navigation = useNavigation();
  const scanId = useAppSelector((state) => selectLatestScan(state)?.id);
  const hasSubmission = useAppSelector(selectSubmission) !== null;
  const hasUsedScanQuota = useAppSelector(selectHasUsedScanQuota);
  const height = useWindowDimensions().height * PICTURE_HEIGHT_FRACTION;
  const picture = (
    <View
      style={[
        styles.arch,
        { height, borderTopLeftRadius: height * 0.4, borderTopRightRadius: height * 0.4 },
      ]}
    >
      {scanId ? (
        <ScanPhoto scanId={scanId} style={styles.picture} />
      ) : (
        <Portrait preset={preset} crop="bust" style={styles.picture} />
      )}
    </View>
  );

  function renderScanAction(): ReactElement {
    if (hasSubmission) {
      return <ScanStatusCard />;
    }
    if (hasUsedScanQuota) {
      return <NextScanCard />;
    }
    return (
      <Button
        icon={ScanFace}
        label="Take your first scan"
        onPress={() => navigation.navigate('Scan')}
      />
    );
  }

  if (!scanId) {
    return (
      <StateView illustration={picture} title={title} message={message}>
        {renderScanAction()}
      </StateView>
    );
  }
  return (
    <StateView
      illustration={picture}
      title="Your scan is ready"
      message="Turn it into 30 days of small steps, made for your skin and your goals."
    >
      {hasSubmission && <ScanStatusCard />}
      <BuildPlanButton scanId={scanId} />
      <Button
        variant="text"
        label="See my results"
        onPress={() => navigation.navigate('ScanResult', { scanId })}
      />
    </StateView>
  );
}

const styles = StyleSheet.create({
  arch: { aspectRatio: 0.8, borderRadius: radii.sheet, overflow: 'hidden' },
  picture: { flex: 1 },
});
