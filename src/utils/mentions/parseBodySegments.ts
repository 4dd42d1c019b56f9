import { find as findLinks, registerCustomProtocol } from 'linkifyjs';

import { parseLink } from '../links/parseLink';
import { formatMention, tokenizeBody, type DisplayNameLookup } from './messageBody';

const ALLOWED_URL = /^(?:https?:\/\/|mailto:)/i;
/** Every link matches. Other text skips linkify, whose first call builds a large state machine. */
const POSSIBLE_LINK = /[.:@]\S/;

registerCustomProtocol('baton');

export type BodySegment =
  | { kind: 'text'; text: string }
  | { kind: 'mention'; text: string; userId: string }
  | { kind: 'link'; text: string; url: string };

/**
 * Splits a message body for display. The segments' `text` concatenates to the body's plain text.
 * Only http, https and mailto URLs and task links become links.
 */
export function parseBodySegments(body: string, getDisplayName: DisplayNameLookup): BodySegment[] {
  return tokenizeBody(body).flatMap((token): BodySegment[] =>
    token.kind === 'mention'
      ? [{ ...token, text: formatMention(token.userId, getDisplayName) }]
      : splitLinks(token.text),
  );
}

function splitLinks(text: string): BodySegment[] {
  const segments: BodySegment[] = [];
  let index = 0;
  const links = POSSIBLE_LINK.test(text) ? findLinks(text, { defaultProtocol: 'https' }) : [];
  for (const { href, start, end } of links) {
    if (!ALLOWED_URL.test(href) && parseLink(href)?.type !== 'task') continue;
    // Android matches an intent's scheme case-sensitively, and keyboards capitalize "Https".
    const url = href.replace(/^\w+:/, (scheme) => scheme.toLowerCase());
    segments.push(
      { kind: 'text', text: text.slice(index, start) },
      { kind: 'link', text: text.slice(start, end), url },
    );
    index = end;
  }
  segments.push({ kind: 'text', text: text.slice(index) });
  return segments.filter((segment) => segment.text !== '');
}
