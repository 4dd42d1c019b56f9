import { createTestCache } from '../../../../test/support/createTestCache';
import { buildMember, workspaceId } from '../../../../test/support/entityFactories';
import { applyServerEvent } from '../applyServerEvent';
import { queryKeys } from '../queryKeys';

const ada = buildMember('Ada Adler');
const ben = buildMember('Ben Brooks');

it('adds a member to a loaded directory', () => {
  const cache = createTestCache();
  applyServerEvent(cache, { type: 'members:loaded', payload: { workspaceId, members: [ada] } });

  applyServerEvent(cache, { type: 'member:updated', payload: ben });

  expect(cache.queryClient.getQueryData(queryKeys.members(workspaceId))).toEqual({
    [ada.userId]: ada,
    [ben.userId]: ben,
  });
});

it('does not start a directory from the event of one member', () => {
  const cache = createTestCache();

  applyServerEvent(cache, { type: 'member:updated', payload: ben });

  expect(cache.queryClient.getQueryData(queryKeys.members(workspaceId))).toBeUndefined();
});
