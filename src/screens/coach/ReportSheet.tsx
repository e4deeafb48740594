import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { spacing } from '../../config/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { reportReply } from '../../store/chat/historyThunks';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/toast/slice';
import type { Schemas } from '../../types/api';
import { describeError } from '../../utils/errorMessages';

type ReportReason = Schemas['ReportReason'];

const REASONS: { value: ReportReason; label: string }[] = [
  { value: 'harmful', label: 'Unsafe or harmful' },
  { value: 'unkind', label: 'Unkind or offensive' },
  { value: 'incorrect', label: 'Not correct' },
  { value: 'irrelevant', label: 'Not what I asked' },
];

interface ReportSheetProps {
  replyId: string;
  onClose(): void;
}

export function ReportSheet({ replyId, onClose }: ReportSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const report = useAsyncAction(async (chosenReason: ReportReason) => {
    await dispatch(reportReply(replyId, chosenReason));
    onClose();
    dispatch(toastShown({ message: 'Thank you. Your report was sent.', tone: 'success' }));
  });
  return (
    <Sheet title="Report this reply" isVisible onClose={onClose}>
      <AppText color="textSecondary">
        What was wrong with it? Our team may read a reply that you report.
      </AppText>
      <View role="radiogroup" aria-label="Reason" style={styles.reasons}>
        {REASONS.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={value === reason}
            onPress={() => setReason(value)}
          />
        ))}
      </View>
      {report.error !== null && <Notice tone="error" message={describeError(report.error)} />}
      <Button
        label="Send report"
        isDisabled={reason === null}
        isLoading={report.isPending}
        onPress={() => reason && report.run(reason)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reasons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small },
});
