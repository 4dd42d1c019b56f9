import { buildTask, getTimestamp } from '../../../test/support/entityFactories';
import { getTaskComparator, matchesTaskFilter, matchesTaskQuery, taskFilters } from './taskFilters';

const parties = { creatorId: 'creator', assigneeId: 'assignee', watcherIds: ['watcher'] };

describe('matchesTaskFilter', () => {
  it.each([
    ['open', 'creator', ['sent']],
    ['open', 'assignee', ['received']],
    ['open', 'watcher', ['watching']],
    ['in_progress', 'creator', ['sent', 'in_progress']],
    ['in_progress', 'assignee', ['in_progress']],
    ['in_progress', 'watcher', ['watching']],
    ['completed', 'creator', ['completed', 'to_rate']],
    ['completed', 'assignee', ['completed']],
    ['completed', 'watcher', ['completed']],
    ['completed', 'uninvolved', []],
    ['declined', 'creator', ['canceled']],
    ['canceled', 'watcher', ['canceled']],
    ['canceled', 'uninvolved', []],
  ] as const)('lists status %s for the %s under %j', (status, userId, expected) => {
    const task = buildTask({ ...parties, status });

    const actual = taskFilters.filter((filter) => matchesTaskFilter(task, filter, userId));

    expect(actual).toEqual(expected);
  });
});

describe('getTaskComparator', () => {
  it('sorts unfinished tasks by deadline, then newest first', () => {
    const tasks = [
      buildTask({ id: 'older', createdAt: getTimestamp(1) }),
      buildTask({ id: 'due second', deadlineUtc: getTimestamp(90) }),
      buildTask({ id: 'newer', createdAt: getTimestamp(2) }),
      buildTask({ id: 'due first', deadlineUtc: getTimestamp(60) }),
    ];

    const actual = tasks.sort(getTaskComparator('sent')).map((task) => task.id);

    expect(actual).toEqual(['due first', 'due second', 'newer', 'older']);
  });

  it('sorts finished tasks by last change', () => {
    const tasks = [
      buildTask({ id: 'older', updatedAt: getTimestamp(1), deadlineUtc: getTimestamp(60) }),
      buildTask({ id: 'newer', updatedAt: getTimestamp(2) }),
    ];

    const actual = tasks.sort(getTaskComparator('completed')).map((task) => task.id);

    expect(actual).toEqual(['newer', 'older']);
  });
});

describe('matchesTaskQuery', () => {
  const task = buildTask({ title: 'Renew the lease', description: 'Ask Jörg about parking' });

  it.each([
    ['LEASE', true],
    ['jorg  renew', true],
    ['lease budget', false],
  ])('for "%s" is %s', (query, expected) => {
    expect(matchesTaskQuery(task, query)).toBe(expected);
  });
});
