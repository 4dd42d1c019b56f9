import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { TaskProgress } from '../TaskProgress';
import { Collapsible } from './Collapsible';
import { TaskControls } from './TaskControls';
import { TaskDescription } from './TaskDescription';
import { TaskFields } from './TaskFields';
import { useStyles } from './TaskHeader.styles';
import { TaskTitle } from './TaskTitle';
import { TaskToolbar, type TaskToolbarProps } from './TaskToolbar';

/** Past this share of the window's height the details scroll, so that the chat stays usable. */
const maxDetailsHeightRatio = 0.55;

export function TaskHeader(props: TaskToolbarProps): ReactElement {
  const { task, isCollapsed, onOpenSheet } = props;
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * maxDetailsHeightRatio;
  const progressProps = { taskId: task.id, percent: task.progress, status: task.status };

  return (
    <View style={[styles.header, !isCollapsed && styles.expandedHeader]}>
      <TaskToolbar {...props} />
      <Collapsible isCollapsed={isCollapsed}>
        <ScrollView
          alwaysBounceVertical={false}
          persistentScrollbar
          style={{ maxHeight }}
          contentContainerStyle={styles.details}
        >
          <View style={styles.texts}>
            <TaskTitle task={task} />
            {task.description !== undefined && <TaskDescription text={task.description} />}
          </View>
          <TaskFields task={task} />
          <TaskProgress {...progressProps} />
          <TaskControls task={task} onOpenSheet={onOpenSheet} />
        </ScrollView>
      </Collapsible>
      {isCollapsed && <TaskProgress {...progressProps} variant="thin" />}
    </View>
  );
}
