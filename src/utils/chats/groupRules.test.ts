import { buildConversation, buildMember, viewerId } from '../../../test/support/entityFactories';
import { canRemoveParticipants, groupSchema } from './groupRules';

function validateGroup(name: string, otherMemberCount: number) {
  const userIds = Array.from({ length: otherMemberCount }, (_, index) => `user-${index}`);
  return groupSchema.validate({ name, userIds });
}

it('trims the name', () => {
  expect(validateGroup('  Launch team ', 2).value.name).toBe('Launch team');
});

it('accepts a name of 60 emoji and 499 other members', () => {
  expect(validateGroup('🎉'.repeat(60), 499).error).toBeUndefined();
});

it.each([
  ['a blank name', '  ', 2, 'Give the group a name.'],
  ['a name of 61 characters', 'x'.repeat(61), 2, 'Use 60 characters or fewer.'],
  ['one other member', 'Launch', 1, 'Choose at least two people.'],
  ['500 other members', 'Launch', 500, 'A group can have up to 500 people.'],
])('rejects %s', (_description, name, otherMemberCount, expected) => {
  expect(validateGroup(name, otherMemberCount).error?.message).toBe(expected);
});

it.each([
  ['the creator', buildMember('Ada', { userId: viewerId }), true],
  ['an admin', buildMember('Ben', { role: 'admin' }), true],
  ['another participant', buildMember('Cleo'), false],
])('decides whether %s may remove participants', (_description, participant, expected) => {
  const group = buildConversation({ kind: 'group', createdBy: viewerId });

  expect(canRemoveParticipants(group, participant)).toBe(expected);
});
