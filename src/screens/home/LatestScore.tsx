import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../config/theme';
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
      style={styles.row}
    >
      {areScoresHidden ? (
        <AppText color="textSecondary">Your latest scan</AppText>
      ) : (
        <AppText color="textSecondary" style={styles.text}>
          Latest score <AppText variant="strong">{latest.potentialScore}</AppText>
          {change && isRealChange(change) && (
            <AppText
              variant="strong"
              color={change.direction === 'up' ? 'success' : 'textSecondary'}
            >
              {` ${formatSignedNumber(change.difference)}`}
            </AppText>
          )}
        </AppText>
      )}
      <Icon source={ChevronRight} size={16} color="textCaption" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    marginTop: -6,
    marginBottom: -10,
  },
  text: { flexShrink: 1 },
});
