import { LIMITS } from './limits';

const LOCAL_ATOM = "[a-z0-9!#$%&'*+/=?^_`{|}~\\u00c0-\\u1fff\\u3040-\\ud7ff-]+";
const DOMAIN_WORD = '[a-z0-9\\u00c0-\\u1fff\\u3040-\\ud7ff]+';
const DOMAIN_LABEL = `${DOMAIN_WORD}(?:-+${DOMAIN_WORD})*`;
const EMAIL = new RegExp(
  `^${LOCAL_ATOM}(?:\\.${LOCAL_ATOM})*@(?:${DOMAIN_LABEL}\\.)+(?=\\D.)${DOMAIN_LABEL}$`,
);

/** Zero-width and direction marks, which contact apps add to copied addresses. */
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const QUOTED_DISPLAY_NAME = /"[^"\n]*"\s*(?=<)/g;
/** Text up to a separator, or up to and including a closing angle bracket. */
const ENTRY = /[^,;\r\n\t>]+>?/g;
const NAME_AND_ADDRESS = /^([^<]*)<([^<]+)>$/;

export function normalizeEmail(email: string): string {
  return email.replace(INVISIBLE_CHARACTERS, '').trim().toLowerCase();
}

/** Ignores letter case and surrounding whitespace. */
export function isValidEmail(email: string): boolean {
  const normalizedEmail = normalizeEmail(email);
  return normalizedEmail.length <= LIMITS.maxEmailLength && EMAIL.test(normalizedEmail);
}

/**
 * Parses addresses separated by commas, semicolons or whitespace, also as `Name <address>`.
 * `emails` are normalized and distinct; `invalidEntries` are as typed.
 */
export function parseEmailList(text: string): { emails: string[]; invalidEntries: string[] } {
  const emails = new Set<string>();
  const invalidEntries = new Set<string>();
  const entries = text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(QUOTED_DISPLAY_NAME, '')
    .match(ENTRY);
  for (const token of (entries ?? []).flatMap((entry) => splitEntry(entry.trim()))) {
    const address = token.replace(/^["'(]?(?:mailto:)?|["')]?\.?$/gi, '');
    if (isValidEmail(address)) emails.add(normalizeEmail(address));
    else invalidEntries.add(token);
  }
  return { emails: [...emails], invalidEntries: [...invalidEntries] };
}

function splitEntry(entry: string): string[] {
  if (entry === '') return [];
  const [, displayName = '', address] = NAME_AND_ADDRESS.exec(entry) ?? [];
  if (address !== undefined) {
    return [...displayName.split(/\s+/).filter((word) => word.includes('@')), address.trim()];
  }
  return entry.includes('@') ? entry.split(/\s+/).filter((word) => word !== 'and') : [entry];
}
