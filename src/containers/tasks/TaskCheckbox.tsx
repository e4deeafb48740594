import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckMark } from '../../components/CheckMark';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../config/theme';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectMemberDate } from '../../store/plans/clock';
import { selectIsTaskDone } from '../../store/plans/selectors';
import { toggleTask } from '../../store/plans/tickThunks';
import { isTickable } from '../../utils/planProgress';
import type { DatedTask } from '../../utils/routines';

interface TaskCheckboxProps {
  task: DatedTask;
  label: string;
  onLongPress?(): void;
  /** What stands before the check mark, and ticks the task too. */
  children?(isDone: boolean): ReactNode;
}

/** The tickable part of a task's row. It subscribes to that task alone. */
export function TaskCheckbox({
  task,
  label,
  onLongPress,
  children,
}: TaskCheckboxProps): ReactElement {
  const dispatch = useAppDispatch();
  const isDone = useAppSelector((state) => selectIsTaskDone(state, task.id));
  const isEnabled = isTickable(task.date, useAppSelector(selectMemberDate));
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isDone}
      disabled={!isEnabled}
      onPress={() => dispatch(toggleTask(task))}
      onLongPress={onLongPress}
      style={[styles.target, children && styles.wide]}
    >
      {children?.(isDone)}
      <View style={!isEnabled && styles.disabled}>
        <CheckMark isChecked={isDone} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.gap,
  },
  wide: { flex: 1 },
  disabled: { opacity: 0.45 },
});
