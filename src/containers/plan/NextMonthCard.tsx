import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chevron } from '../../components/Chevron';
import { Collapsible } from '../../components/Collapsible';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../config/theme';
import { useAppSelector } from '../../store/hooks';
import { selectDayNumber } from '../../store/plans/selectors';
import { selectLatestScan } from '../../store/scans/slice';
import { selectIsPremium } from '../../store/session/slice';
import { selectIsScanDue } from '../../store/usage/selectors';
import type { Plan } from '../../types/api';
import { formatMonth, PLAN_DAY_COUNT } from '../../utils/planProgress';
import { FIRST_PREVIEW_DAY } from '../../utils/planPrompts';
import { BuildPlanButton } from '../BuildPlanButton';
import { NextMonthPreview } from './NextMonthPreview';

/** A free member learns of Premium before they spend a scan. */
function NextPlanAction({ plan, isOver }: { plan: Plan; isOver: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const scan = useAppSelector(selectLatestScan);
  const isPremium = useAppSelector(selectIsPremium);
  const isScanDue = useAppSelector(selectIsScanDue);
  if (!isPremium) {
    return (
      <Button
        variant="secondary"
        label="See Premium"
        onPress={() => navigation.navigate('Paywall', { reason: 'plans' })}
      />
    );
  }
  if (!isOver) {
    return null;
  }
  return scan && scan.id !== plan.scanId && !isScanDue ? (
    <BuildPlanButton scanId={scan.id} />
  ) : (
    <Button label="Take a new scan" onPress={() => navigation.navigate('Scan')} />
  );
}

function describeNextPlan({ nextMonth }: Plan, dayNumber: number, isPremium: boolean): string {
  if (dayNumber > PLAN_DAY_COUNT) {
    return isPremium
      ? 'A new scan starts your next plan.'
      : 'Your next plan needs Premium. Your daily checklist stays free.';
  }
  return nextMonth && dayNumber >= FIRST_PREVIEW_DAY
    ? nextMonth.summary
    : 'Keeps what suits your skin';
}

/** From day 23 it opens into a preview. After day 30 it also starts the next plan. */
export function NextMonthCard({ plan }: { plan: Plan }): ReactElement {
  const dayNumber = useAppSelector(selectDayNumber);
  const isPremium = useAppSelector(selectIsPremium);
  const [isExpanded, setIsExpanded] = useState(false);
  const isOver = dayNumber > PLAN_DAY_COUNT;
  const preview = dayNumber >= FIRST_PREVIEW_DAY ? plan.nextMonth : null;
  const title = plan.nextMonth ? formatMonth(plan.nextMonth) : `Month ${plan.month + 1}`;
  const header = (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {describeNextPlan(plan, dayNumber, isPremium)}
        </AppText>
      </View>
      {!isPremium && !preview && <Tag label="Premium" tone="gold" />}
      {preview && <Chevron isExpanded={isExpanded} />}
    </View>
  );
  return (
    <Card>
      {preview ? (
        <>
          <Touchable
            aria-label={`Preview ${title}`}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          >
            {header}
          </Touchable>
          <Collapsible isExpanded={isExpanded}>
            <View style={styles.section}>
              <NextMonthPreview nextMonth={preview} />
              {!isOver && <NextPlanAction plan={plan} isOver={false} />}
            </View>
          </Collapsible>
        </>
      ) : (
        header
      )}
      {isOver && (
        <View style={styles.section}>
          <NextPlanAction plan={plan} isOver />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  text: { flex: 1 },
  section: { gap: spacing.gap, paddingTop: spacing.gap },
});
