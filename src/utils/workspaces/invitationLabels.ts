import type { InvitationResult } from '@/services/api/generated';
import { splitAtCodePoint } from '@/utils/text/codePoints';
import { formatInteger } from '@/utils/text/formatCount';
import { LIMITS } from '@/utils/text/limits';
import { formatNameList } from '@/utils/text/names';
import { formatDayLabel, getDayOffset } from '@/utils/time/formatDate';
import type { TimeContext } from '@/utils/time/TimeContext';

const maxQuoteLength = 40;

function quoteEntry(entry: string): string {
  const [head, tail] = splitAtCodePoint(entry, maxQuoteLength);
  return tail ? `“${head}…”` : `“${head}”`;
}

/** Returns why a parsed address list cannot be sent, if it cannot. */
export function getAddressListError(list: {
  emails: string[];
  invalidEntries: string[];
}): string | undefined {
  const { emails, invalidEntries } = list;
  if (invalidEntries.length > 0) {
    const quotes = formatNameList(invalidEntries.map(quoteEntry));
    return invalidEntries.length === 1
      ? `${quotes} isn’t an email address.`
      : `${quotes} aren’t email addresses.`;
  }
  if (emails.length > LIMITS.maxInvitationCount) {
    return `That’s ${formatInteger(emails.length)} addresses. Invite up to ${LIMITS.maxInvitationCount} at a time.`;
  }
  return emails.length === 0 ? 'Enter at least one email address.' : undefined;
}

export function formatRejectedEmails(emails: readonly string[]): string {
  return `Couldn’t email ${formatNameList(emails)}.`;
}

export function formatInvitationResult({ invitations, memberEmails }: InvitationResult): string {
  const sent = invitations.filter((invitation) => !invitation.isEmailRejected);
  const rejected = invitations.filter((invitation) => invitation.isEmailRejected);
  const invitees = sent.length === 1 ? sent[0]?.email : `${sent.length} people`;
  const memberSentence =
    memberEmails.length === 1
      ? `${memberEmails[0]} is already a member.`
      : `${memberEmails.length} are already members.`;
  return [
    sent.length > 0 && `Invited ${invitees}.`,
    rejected.length > 0 && formatRejectedEmails(rejected.map(({ email }) => email)),
    memberEmails.length > 0 && memberSentence,
  ]
    .filter(Boolean)
    .join(' ');
}

/** "Sent today", "Sent yesterday", "Sent Sunday" or "Sent 4 Jan". */
export function formatSentDay(sentAt: string, context: TimeContext): string {
  const label = formatDayLabel(sentAt, context);
  return `Sent ${[0, -1].includes(getDayOffset(sentAt, context)) ? label.toLowerCase() : label}`;
}
