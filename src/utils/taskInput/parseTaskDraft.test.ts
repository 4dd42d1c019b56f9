import { resolveTypedMentions } from '@/utils/mentions/resolveTypedMentions';

import { parseTaskDraft } from './parseTaskDraft';

const participants = [
  { id: 'lena', displayName: 'Lena Fischer' },
  { id: 'marcus', displayName: 'Marcus Reed' },
  { id: 'tom', displayName: 'Tom Okafor' },
  { id: 'joe', displayName: 'Joe Friday' },
];
const tomorrowUtc = '2027-01-13T17:00:00.000Z';

function parseText(text, overrides = {}) {
  return parseTaskDraft(resolveTypedMentions({ text, mentions: [] }, participants), {
    now: Date.parse('2027-01-12T15:41+01:00'),
    timeZone: 'Europe/Berlin',
    creatorId: 'lena',
    ...overrides,
  });
}

describe('parseTaskDraft', () => {
  describe.each([
    '@Marcus Reed Draft brief tomorrow 6pm',
    '@Marcus, Draft brief tomorrow 6pm',
    '@Marcus Reed : Draft brief tomorrow 6pm',
    '@Marcus - Draft brief tomorrow 6pm',
    '@Marcus! Draft brief tomorrow 6pm',
    '@Marcus:\nDraft brief tomorrow 6pm',
    '@Marcus!\nDraft brief tomorrow 6pm',
    'Draft @Marcus brief tomorrow 6pm',
    'Draft brief @Marcus tomorrow 6pm',
    'Draft brief, @Marcus, tomorrow 6pm',
    'Draft brief (@Marcus) tomorrow 6pm',
    'Draft brief tomorrow 6pm (@Marcus)',
    'Draft brief tomorrow 6pm @Marcus Reed ',
    'Draft brief tomorrow 6pm, @Marcus',
    'Draft brief tomorrow 6pm. @Marcus',
  ])('%j', (text) => {
    it('removes the assignee and the deadline from the title', () => {
      expect(parseText(text)).toMatchObject({
        title: 'Draft brief',
        description: '',
        assigneeId: 'marcus',
        watcherIds: [],
        deadlineUtc: tomorrowUtc,
      });
    });

    it('returns the range of the phrase in the typed text', () => {
      const { start, end } = parseText(text).deadlineRange;
      expect(text.slice(start, end)).toBe('tomorrow 6pm');
    });
  });

  it('has no assignee without a mention', () => {
    expect(parseText('Draft brief')).toMatchObject({ assigneeId: null, watcherIds: [] });
  });

  it('keeps later mentions in the title and makes them watchers', () => {
    expect(parseText('@Marcus Draft brief with @Tom tomorrow')).toMatchObject({
      title: 'Draft brief with @Tom',
      watcherIds: ['tom'],
      deadlineUtc: tomorrowUtc,
    });
  });

  it('finds a deadline that only watchers follow', () => {
    expect(parseText('@Marcus Draft brief tomorrow cc @Tom and @Joe')).toMatchObject({
      title: 'Draft brief cc @Tom and @Joe',
      watcherIds: ['tom', 'joe'],
      deadlineUtc: tomorrowUtc,
    });
  });

  it('finds a deadline after a preposition whose object is the assignee', () => {
    expect(parseText('A job for @Marcus tomorrow').deadlineUtc).toBe(tomorrowUtc);
  });

  it('omits duplicates, the assignee and the creator from the watchers', () => {
    expect(parseText('@Marcus Ask @Tom @Lena @Marcus @Tom').watcherIds).toEqual(['tom']);
  });

  it('does not read a name as a deadline', () => {
    expect(parseText('@Marcus Call @Joe Friday')).toMatchObject({
      title: 'Call @Joe Friday',
      deadlineUtc: null,
    });
  });

  it('removes no mention when the assignee is given', () => {
    expect(parseText('Send @Lena the brief', { assigneeId: 'marcus' })).toMatchObject({
      title: 'Send @Lena the brief',
      assigneeId: 'marcus',
      watcherIds: [],
    });
  });

  it('keeps a possessive mention in the title', () => {
    expect(parseText("Finish @Marcus's brief")).toMatchObject({
      title: "Finish @Marcus's brief",
      assigneeId: 'marcus',
    });
  });

  it('changes neither field when the first mention is in the description', () => {
    expect(parseText('Draft brief:\n@Marcus has the notes')).toMatchObject({
      title: 'Draft brief:',
      description: '@Marcus has the notes',
      assigneeId: 'marcus',
    });
  });

  it('keeps a phrase that is the whole title', () => {
    expect(parseText('@Marcus tomorrow')).toMatchObject({ title: 'tomorrow', deadlineUtc: null });
  });

  it('returns an empty title for a mention alone', () => {
    expect(parseText('@Marcus Reed ')).toMatchObject({ title: '', assigneeId: 'marcus' });
  });

  it('keeps a dismissed phrase in the title', () => {
    expect(parseText('Cancel standup on Monday @Marcus', { ignoreDeadline: true })).toMatchObject({
      title: 'Cancel standup on Monday',
      deadlineUtc: null,
    });
  });
});
