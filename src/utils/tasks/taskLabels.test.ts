import { buildTask, getTimestamp } from '../../../test/support/entityFactories';
import {
  formatAssignment,
  formatCompletion,
  formatTaskDeadline,
  getOtherParty,
} from './taskLabels';

const names: Record<string, string> = { ada: 'Ada Adler', ben: 'Ben Brooks' };

function getDisplayName(userId: string) {
  return names[userId]!;
}

describe('getOtherParty', () => {
  it.each([
    ['ada', 'ben', { userId: 'ben', label: 'To Ben Brooks' }],
    ['ben', 'ben', { userId: 'ada', label: 'From Ada Adler' }],
    ['cleo', 'ben', { userId: 'ben', label: 'Ada to Ben' }],
    ['ada', 'ada', { userId: 'ada', label: 'To yourself' }],
  ])('describes to %s a task from ada to %s', (viewerId, assigneeId, expected) => {
    const task = buildTask({ creatorId: 'ada', assigneeId });

    expect(getOtherParty(task, viewerId, getDisplayName)).toEqual(expected);
  });
});

describe('formatAssignment', () => {
  it.each([
    ['cleo', 'ben', 'Ada assigned a task to Ben'],
    ['ben', 'ben', 'Ada assigned a task to you'],
    ['cleo', 'ada', 'Ada assigned a task to themselves'],
    ['ada', 'ada', 'You assigned a task to yourself'],
  ])('describes to %s a task from ada to %s', (viewerId, assigneeId, expected) => {
    const actual = formatAssignment({ creatorId: 'ada', assigneeId }, viewerId, getDisplayName);

    expect(actual).toBe(expected);
  });
});

describe('formatTaskDeadline', () => {
  it('returns the completion label for a completed task', () => {
    const task = buildTask({
      status: 'completed',
      completedAt: getTimestamp(30),
      deadlineUtc: getTimestamp(60),
    });
    const context = { now: Date.parse(getTimestamp(40)), timezone: 'UTC', uses24HourClock: true };

    expect(formatTaskDeadline(task, context)).toBe('Done on time');
  });
});

describe('formatCompletion', () => {
  it.each([
    [getTimestamp(60), 'Done on time'],
    [getTimestamp(59), 'Done late'],
    [undefined, undefined],
  ])('with deadlineUtc=%s is %s', (deadlineUtc, expected) => {
    const task = buildTask({ status: 'completed', completedAt: getTimestamp(60), deadlineUtc });

    expect(formatCompletion(task)).toBe(expected);
  });
});
