import { buildTask, getTimestamp } from '../../../test/support/entityFactories';
import { rankAssignees } from './rankAssignees';

it('ranks the newest assignees, then requesters, then the other current members', () => {
  const tasks = [
    ['me', 'cleo'],
    ['me', 'dan'],
    ['me', 'former'],
    ['me', 'me'],
    ['ben', 'me'],
  ].map(([creatorId, assigneeId], index) =>
    buildTask({ creatorId, assigneeId, createdAt: getTimestamp(index) }),
  );
  const memberIds = ['ada', 'ben', 'cleo', 'dan', 'me'];

  expect(rankAssignees(tasks, memberIds, 'me')).toEqual(['dan', 'cleo', 'ben', 'ada']);
});
