import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Droplet from 'lucide-react-native/icons/droplet';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconRow, type IconRowProps } from '../../components/IconRow';
import { Notice } from '../../components/Notice';
import { Touchable } from '../../components/Touchable';
import { colors, spacing } from '../../config/theme';
import type { LabelCheck, Schemas } from '../../types/api';

type Finding = Schemas['LabelFinding'];

const LEVEL_ICONS: Record<Finding['level'], Pick<IconRowProps, 'icon' | 'tone'>> = {
  avoid: { icon: CirclePause, tone: 'error' },
  caution: { icon: CircleAlert, tone: 'gold' },
  info: { icon: Info, tone: 'neutral' },
  benefit: { icon: Droplet, tone: 'success' },
};

export function describeCoverage({ matches, unknown }: LabelCheck): string | undefined {
  const totalCount = matches.length + unknown.length;
  return totalCount > 1 ? `We know ${matches.length} of its ${totalCount} ingredients` : undefined;
}

function renderFinding({ level, title, text }: Finding, index: number): ReactElement {
  return <IconRow key={index} {...LEVEL_ICONS[level]} title={title} message={text} />;
}

export function LabelFindings({ check }: { check: LabelCheck }): ReactElement {
  const { matches, unknown, findings } = check;
  const [isUnknownExpanded, setIsUnknownExpanded] = useState(false);
  const warnings = findings.filter(({ level }) => level === 'avoid');
  const notes = findings.filter(({ level }) => level !== 'avoid');

  return (
    <>
      {warnings.length > 0 && (
        <Card style={[styles.rows, styles.warnings]}>{warnings.map(renderFinding)}</Card>
      )}
      {findings.length === 0 && (
        <Notice
          message={
            matches.length > 0
              ? 'We have no notes on the ingredients that we know.'
              : 'We have no ingredients to go on. Copy the list from the pack or the shop page.'
          }
        />
      )}
      {notes.length + unknown.length > 0 && (
        <Card style={styles.rows}>
          {notes.map(renderFinding)}
          {unknown.length > 0 && (
            <Touchable
              aria-expanded={isUnknownExpanded}
              onPress={() => setIsUnknownExpanded(!isUnknownExpanded)}
            >
              <IconRow
                icon={CircleQuestionMark}
                tone="neutral"
                title={`${unknown.length} we don't know`}
                message={isUnknownExpanded ? unknown.join(', ') : 'See the list'}
              />
            </Touchable>
          )}
        </Card>
      )}
      <AppText variant="caption" color="textCaption">
        A label can't tell how your skin will react, so patch test anything new.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.card },
  warnings: { borderColor: colors.errorTint, backgroundColor: colors.errorTint },
});
