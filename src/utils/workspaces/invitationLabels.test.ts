import { parseEmailList } from '@/utils/text/emails';

import { formatInvitationResult, formatSentDay, getAddressListError } from './invitationLabels';

function listAddresses(count: number) {
  return Array.from({ length: count }, (_, index) => `user${index}@example.com`);
}

function buildInvitation(email: string) {
  return { id: email, email, sentAt: '', isEmailRejected: false };
}

it.each([
  ['100 addresses', listAddresses(100).join(', '), undefined],
  [
    '101 addresses',
    listAddresses(101).join(', '),
    'That’s 101 addresses. Invite up to 100 at a time.',
  ],
  ['separators alone', ' ,; ', 'Enter at least one email address.'],
  ['one invalid entry', 'a@example.com, b@example', '“b@example” isn’t an email address.'],
  ['two invalid entries', 'Ada; Ben', '“Ada” and “Ben” aren’t email addresses.'],
])('checks a list of %s', (_, text, expected) => {
  expect(getAddressListError(parseEmailList(text))).toBe(expected);
});

it.each([
  [1, 0, 'Invited user0@example.com.'],
  [3, 2, 'Invited 3 people. 2 are already members.'],
  [0, 1, 'user0@example.com is already a member.'],
])('reports %i invitations and %i members', (invitationCount, memberCount, expected) => {
  const invitations = listAddresses(invitationCount).map(buildInvitation);

  expect(formatInvitationResult({ invitations, memberEmails: listAddresses(memberCount) })).toBe(
    expected,
  );
});

it('reports a rejected address apart from the sent invitations', () => {
  const invitations = [
    { ...buildInvitation('typo@example.com'), isEmailRejected: true },
    buildInvitation('ben@example.com'),
  ];

  expect(formatInvitationResult({ invitations, memberEmails: [] })).toBe(
    'Invited ben@example.com. Couldn’t email typo@example.com.',
  );
});

it.each([
  ['2027-01-11T10:00:00.000Z', 'Sent yesterday'],
  ['2027-01-10T10:00:00.000Z', 'Sent Sunday'],
])('labels an invitation of %s', (sentAt, expected) => {
  const now = Date.parse('2027-01-12T14:41:00Z');

  expect(formatSentDay(sentAt, { now, timezone: 'UTC', uses24HourClock: true })).toBe(expected);
});
