import { useRef, type ReactElement } from 'react';
import { useWindowDimensions, View, type ScrollView } from 'react-native';

import { HintedScrollView } from '@/components/ui/HintedScrollView';

import { TaskProgress } from '../TaskProgress';
import { CollapsibleSection } from './CollapsibleSection';
import { TaskControls } from './TaskControls';
import { TaskDescription } from './TaskDescription';
import { TaskFields } from './TaskFields';
import { useStyles } from './TaskHeader.styles';
import { TaskTitle } from './TaskTitle';
import { TaskToolbar, type TaskToolbarProps } from './TaskToolbar';

/** Past this share of the window's height the details scroll, so that the chat stays usable. */
const maxDetailsHeightRatio = 0.6;
/** The controls stay in view below the text that scrolls, in up to this share of the details. */
const maxControlsHeightRatio = 0.8;

export function TaskHeader(props: TaskToolbarProps): ReactElement {
  const { task, isCollapsed, onOpenSheet } = props;
  const styles = useStyles();
  const detailsRef = useRef<ScrollView>(null);
  const maxHeight = useWindowDimensions().height * maxDetailsHeightRatio;
  const progressProps = { taskId: task.id, percent: task.progress, status: task.status };

  return (
    <View style={[styles.header, !isCollapsed && styles.expandedHeader]}>
      <TaskToolbar {...props} />
      <CollapsibleSection isCollapsed={isCollapsed}>
        <View style={{ maxHeight }}>
          <HintedScrollView ref={detailsRef} contentContainerStyle={styles.details}>
            <View style={styles.texts}>
              <TaskTitle task={task} />
              {task.description !== undefined && (
                <TaskDescription
                  text={task.description}
                  onScrollRequest={(y) => detailsRef.current?.scrollTo({ y, animated: false })}
                />
              )}
            </View>
            <TaskFields task={task} />
          </HintedScrollView>
          <HintedScrollView
            style={[styles.controlsViewport, { maxHeight: maxHeight * maxControlsHeightRatio }]}
            contentContainerStyle={[styles.details, styles.controls]}
          >
            <TaskProgress {...progressProps} />
            <TaskControls task={task} onOpenSheet={onOpenSheet} />
          </HintedScrollView>
        </View>
      </CollapsibleSection>
      {isCollapsed && <TaskProgress {...progressProps} variant="thin" />}
    </View>
  );
}
