import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { sizes } from '../../config/theme';
import { useAppSelector } from '../../store/hooks';
import { selectDoneScans } from '../../store/scans/slice';
import { selectAreScoresHidden } from '../../store/session/slice';
import { getScoreChange, isRealChange } from '../../utils/scoreChange';
import { formatSignedNumber } from '../../utils/text';

/** Links to the latest scan. It shows a change only when that exceeds retake noise. */
export function LatestScore(): ReactElement | null {
  const navigation = useNavigation();
  const [latest, previous] = useAppSelector(selectDoneScans);
  const areScoresHidden = useAppSelector(selectAreScoresHidden);
  if (!latest) {
    return null;
  }
  const change = previous && getScoreChange(previous, latest, 'potentialScore');
  return (
    <Touchable
      onPress={() => navigation.navigate('ScanResult', { scanId: latest.id })}
      style={styles.target}
    >
      {areScoresHidden ? (
        <AppText variant="small" color="textSecondary">
          Your latest scan
        </AppText>
      ) : (
        <AppText variant="small" color="textSecondary">
          Latest score <AppText variant="chip">{latest.potentialScore}</AppText>
          {change && isRealChange(change) && (
            <AppText variant="chip" color={change.direction === 'up' ? 'success' : 'textSecondary'}>
              {` ${formatSignedNumber(change.difference)}`}
            </AppText>
          )}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, flexShrink: 1, justifyContent: 'center' },
});
