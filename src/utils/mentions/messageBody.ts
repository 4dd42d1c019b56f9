import type { Mention, MentionDraft } from './MentionDraft';

const MENTION_TOKEN = /<@([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})>/i;
const UNKNOWN_USER_NAME = 'Unknown user';

export type DisplayNameLookup = (userId: string) => string | undefined;

export type BodyToken = { kind: 'text'; text: string } | { kind: 'mention'; userId: string };

/** Splits a stored message body at its `<@userId>` tokens. */
export function tokenizeBody(body: string): BodyToken[] {
  // `split` returns the captured user ids at the odd indexes.
  return body.split(MENTION_TOKEN).flatMap((part, index): BodyToken[] => {
    if (index % 2 === 1) return [{ kind: 'mention', userId: part.toLowerCase() }];
    return part === '' ? [] : [{ kind: 'text', text: part }];
  });
}

/** Returns the trimmed body to send, with each mention as `<@userId>`. */
export function convertDraftToBody({ text, mentions }: MentionDraft): string {
  let body = '';
  let index = 0;
  for (const { userId, start, end } of mentions) {
    body += `${text.slice(index, start)}<@${userId}>`;
    index = end;
  }
  return (body + text.slice(index)).trim();
}

/** Returns an editable draft with each mention under the user's current name. */
export function convertBodyToDraft(body: string, getDisplayName: DisplayNameLookup): MentionDraft {
  let text = '';
  const mentions: Mention[] = [];
  for (const token of tokenizeBody(body)) {
    if (token.kind === 'text') {
      text += token.text;
    } else {
      const start = text.length;
      text += formatMention(token.userId, getDisplayName);
      mentions.push({ userId: token.userId, start, end: text.length });
    }
  }
  return { text, mentions };
}

/** Returns the text for previews, quotes and the clipboard. */
export function convertBodyToPlainText(body: string, getDisplayName: DisplayNameLookup): string {
  return convertBodyToDraft(body, getDisplayName).text;
}

/** "@Lena Fischer" */
export function formatMention(userId: string, getDisplayName: DisplayNameLookup): string {
  return `@${getDisplayName(userId) ?? UNKNOWN_USER_NAME}`;
}
