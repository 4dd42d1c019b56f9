import { useEffect, useState, type ReactElement } from 'react';

import { useSnackbar } from '@/components/ui/Snackbar/SnackbarProvider';
import { useWaitingRatings, type WaitingRating } from '@/hooks/ratings/useWaitingRatings';
import { useUserServices } from '@/hooks/session/useUserServices';
import { useTask } from '@/hooks/tasks/useTask';
import { useWorkspaceId } from '@/hooks/workspaces/useWorkspaceId';
import { useDevice } from '@/services/device/DeviceContext';
import { formatCount } from '@/utils/text/formatCount';

import { RateSheet } from './RateSheet';

/**
 * Offers "Add comment" and "Undo" for each one-tap rating in its undo window. It follows the
 * outbox, so the offer outlives the row that was tapped and ends when sending starts.
 */
export function RatingUndoNotices(): ReactElement {
  const waitingRatings = useWaitingRatings();
  const [editedTaskId, setEditedTaskId] = useState<string>();
  if (editedTaskId) {
    return <RateSheet taskId={editedTaskId} isOpen onClose={() => setEditedTaskId(undefined)} />;
  }
  return (
    <>
      {waitingRatings
        .filter((entry) => !entry.isHeld)
        .map((entry) => (
          <UndoNotice key={entry.clientId} entry={entry} onAddComment={setEditedTaskId} />
        ))}
    </>
  );
}

interface UndoNoticeProps {
  entry: WaitingRating;
  onAddComment: (taskId: string) => void;
}

function UndoNotice({ entry, onAddComment }: UndoNoticeProps): null {
  const { clientId, command, notBefore } = entry;
  const { outbox } = useUserServices();
  const { clock, lifecycle } = useDevice();
  const { showSnackbar } = useSnackbar();
  const isInOpenWorkspace = useTask(command.taskId)?.workspaceId === useWorkspaceId();

  useEffect(() => {
    const durationMs = notBefore - clock.getNow();
    if (durationMs <= 0 || !isInOpenWorkspace) {
      return undefined;
    }
    return showSnackbar({
      message: `Rated ${formatCount(command.rating.stars, 'star')}`,
      durationMs,
      actions: [
        { label: 'Add comment', onPress: () => onAddComment(command.taskId) },
        { label: 'Undo', onPress: () => outbox.discardEntry(clientId) },
      ],
    });
  }, [clientId, command, notBefore, isInOpenWorkspace, clock, outbox, showSnackbar, onAddComment]);

  // Timers stop in the background, which would delay the rating until the app is opened again.
  useEffect(
    () =>
      lifecycle.subscribe((isForeground) => {
        if (!isForeground) {
          outbox.retryEntry(clientId);
        }
      }),
    [lifecycle, outbox, clientId],
  );

  return null;
}
