import type { Task, TaskAction, TaskStatus } from '@/services/api/generated';

import { buildTask, getTimestamp } from '../../../test/support/entityFactories';
import transitionCases from '../../../test/support/task-transition-cases.json';
import { applyTaskAction, canEdit, canRate, getActionErrorCode, isOverdue } from './taskRules';

const parties = { creatorId: 'creator', assigneeId: 'assignee', watcherIds: ['watcher'] };

function getOutcome(task: Task, action: TaskAction, userId: string) {
  const errorCode = getActionErrorCode(task, action.type, userId);
  if (errorCode) {
    return { errorCode };
  }
  const { status, progress } = applyTaskAction(task, action, getTimestamp(1));
  return { status, progress };
}

describe('status transitions', () => {
  it.each(transitionCases)(
    'agrees with the server on $action by $role in $status',
    ({ status, action, role, expected }) => {
      const task = buildTask({
        ...parties,
        ...(role === 'self' && { creatorId: role, assigneeId: role }),
        status: status as TaskStatus,
        progress: status === 'in_progress' ? 25 : 0,
      });

      expect(getOutcome(task, action as TaskAction, role)).toEqual(expected);
    },
  );

  it('removes the new assignee from the watchers', () => {
    const action: TaskAction = { type: 'reassign', assigneeId: 'watcher' };

    const actual = applyTaskAction(buildTask(parties), action, getTimestamp(1));

    expect(actual).toMatchObject({ assigneeId: 'watcher', watcherIds: [] });
  });
});

describe('isOverdue', () => {
  const deadlineUtc = getTimestamp(60);

  it.each([
    ['open', 0, false],
    ['open', 1, true],
    ['in_progress', 1, true],
    ['completed', 1, false],
    ['declined', 1, false],
    ['canceled', 1, false],
  ] as const)('for %s, %d ms after the deadline, is %s', (status, elapsedMs, expected) => {
    const task = buildTask({ status, deadlineUtc });

    expect(isOverdue(task, Date.parse(deadlineUtc) + elapsedMs)).toBe(expected);
  });
});

describe('canEdit', () => {
  it.each([
    ['creator', 'in_progress', true],
    ['creator', 'declined', false],
    ['assignee', 'open', false],
  ] as const)('for the %s in %s is %s', (userId, status, expected) => {
    expect(canEdit(buildTask({ ...parties, status }), userId)).toBe(expected);
  });
});

describe('canRate', () => {
  const rating = { stars: 4, raterId: 'creator', createdAt: getTimestamp(1) };

  it.each<[string, Partial<Task>, boolean]>([
    ['an unrated completed task', {}, true],
    ['a rated task', { rating }, false],
    ['a self-assigned task', { assigneeId: 'creator' }, false],
    ['an unfinished task', { status: 'in_progress' }, false],
    ['the task of another creator', { creatorId: 'other' }, false],
  ])('decides for %s', (_name, fields, expected) => {
    const task = buildTask({ ...parties, status: 'completed', ...fields });

    expect(canRate(task, 'creator')).toBe(expected);
  });
});
