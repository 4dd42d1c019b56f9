import { useUserServices } from '@/hooks/session/useUserServices';
import { useTimeContext } from '@/hooks/time/useTimeContext';
import type { Task } from '@/services/api/generated';
import { isRefusal, type FailureCode } from '@/services/api/requestFailure';
import { useDevice } from '@/services/device/DeviceContext';
import { hasCommandType, type Command, type OutboxEntry } from '@/services/outbox/commands';
import { getCommandTaskId } from '@/services/outbox/pending/pendingTasks';
import type { ValidTask } from '@/utils/taskDraft/TaskDraft';
import { getRequestFields, getTaskUpdate } from '@/utils/taskDraft/taskRequests';

/** The codes with which the server refuses a task because of its card's conversation. */
const cardFailureCodes: FailureCode[] = ['not_participant', 'not_found', 'conversation_read_only'];

/** Returns the entry that creates the task, if the server is known not to have that task. */
export function findReplaceableCreation(
  entries: OutboxEntry[],
  taskId: string,
): OutboxEntry<'createTask'> | undefined {
  const entry = entries
    .filter((candidate) => hasCommandType(candidate, 'createTask'))
    .find(({ command }) => command.task.id === taskId);
  return entry?.attemptCount === 0 || isRefusal(entry?.failure) ? entry : undefined;
}

function changesFormFields(command: Command): boolean {
  return command.type === 'performTaskAction'
    ? command.action.type === 'reassign'
    : ['updateTask', 'addWatchers', 'removeWatcher'].includes(command.type);
}

/** The returned function queues what changed, or corrects the task's refused or unsent creation. */
export function useSaveTaskEdit(): (original: Task, edited: ValidTask) => void {
  const { outbox } = useUserServices();
  const { playHaptic } = useDevice();
  const { timezone } = useTimeContext();

  function replaceCreation(creation: OutboxEntry<'createTask'>, edited: ValidTask): void {
    const { clientId, command, failure } = creation;
    const { id } = command.task;
    // The form already holds these changes. Sent afterwards, they would overwrite its values.
    outbox.store
      .getState()
      .entries.filter((entry) => getCommandTaskId(entry.command) === id)
      .filter((entry) => changesFormFields(entry.command))
      .forEach((entry) => outbox.discardEntry(entry.clientId));
    const card = failure && cardFailureCodes.includes(failure.code) ? undefined : command.task.card;
    const task = { ...getRequestFields(edited, timezone), id, card };
    outbox.retryEntry(clientId, { ...command, task });
  }

  return (original, edited) => {
    const { id: taskId, conversationId } = original;
    const creation = findReplaceableCreation(outbox.store.getState().entries, taskId);
    const update = getTaskUpdate(original, edited, timezone);
    if (creation) {
      replaceCreation(creation, edited);
    } else if (update) {
      outbox.enqueueCommand({ type: 'updateTask', taskId, conversationId, update });
    }
    playHaptic();
  };
}
