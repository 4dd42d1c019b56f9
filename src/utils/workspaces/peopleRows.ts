import type { Invitation, Member } from '@/services/api/generated';
import { matchesMember } from '@/utils/chats/findChatMatches';
import { formatInteger } from '@/utils/text/formatCount';
import { matchesSearchQuery } from '@/utils/text/search';

export type PeopleRow =
  | { kind: 'heading'; key: string; title: string }
  | { kind: 'member'; key: string; member: Member }
  | { kind: 'invitation'; key: string; invitation: Invitation };

export interface PeopleFilter {
  section: 'members' | 'invited';
  query: string;
}

function createMemberRow(member: Member): PeopleRow {
  return { kind: 'member', key: member.userId, member };
}

function createInvitationRow(invitation: Invitation): PeopleRow {
  return { kind: 'invitation', key: invitation.id, invitation };
}

function addHeading(name: string, rows: PeopleRow[]): PeopleRow[] {
  const title = `${name} · ${formatInteger(rows.length)}`;
  return rows.length > 0 ? [{ kind: 'heading', key: name, title }, ...rows] : [];
}

/** Returns the matches of `filter`, or without one, both sections under their headings. */
export function getPeopleRows(
  members: Member[],
  invitations: Invitation[],
  filter?: PeopleFilter,
): PeopleRow[] {
  switch (filter?.section) {
    case 'members':
      return members.filter((member) => matchesMember(member, filter.query)).map(createMemberRow);
    case 'invited':
      return invitations
        .filter(({ email }) => matchesSearchQuery(email, filter.query))
        .map(createInvitationRow);
    default:
      return [
        ...addHeading('Members', members.map(createMemberRow)),
        ...addHeading('Invited', invitations.map(createInvitationRow)),
      ];
  }
}
