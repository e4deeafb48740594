import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../config/theme';
import type { DatedTask } from '../../utils/routines';
import { TaskCheckbox } from './TaskCheckbox';
import { TaskPicture } from './TaskPicture';
import { TaskSheet } from './TaskSheet';
import { useTaskContent } from './useTaskContent';

/** The row ticks the task. Its picture, or a long press, opens the task's sheet. */
export const TaskRow = memo(function TaskRowContent({ task }: { task: DatedTask }): ReactElement {
  const { title, habit } = useTaskContent(task);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);
  return (
    <View style={styles.row}>
      <Touchable aria-label={`How and why: ${title}`} onPress={openSheet}>
        <TaskPicture task={task} />
        <View style={styles.badge}>
          <Icon source={Ellipsis} size={12} strokeWidth={2.5} />
        </View>
      </Touchable>
      <TaskCheckbox task={task} label={title} onLongPress={openSheet}>
        {(isDone) => (
          <View style={styles.text}>
            <AppText variant="strong" color={isDone ? 'textSecondary' : 'text'}>
              {title}
            </AppText>
            {habit?.hint ? (
              <AppText variant="caption" color="textSecondary">
                {habit.hint}
              </AppText>
            ) : null}
          </View>
        )}
      </TaskCheckbox>
      {isSheetOpen && <TaskSheet task={task} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -3,
    padding: 2,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.tabBar,
  },
  text: { flex: 1, paddingVertical: spacing.tiny },
});
