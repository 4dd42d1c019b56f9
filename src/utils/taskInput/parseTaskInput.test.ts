import { parseTaskInput } from './parseTaskInput';

// A Tuesday.
const options = { now: Date.parse('2027-01-12T15:41+01:00'), timeZone: 'Europe/Berlin' };
const tomorrowUtc = '2027-01-13T17:00:00.000Z';

describe('parseTaskInput', () => {
  describe.each(
    Object.entries({
      'a phrase that is not at the end': ['Order sun shades', 'Plan tomorrow with Tom'],
      'a month alone': ['Ask April about payroll', 'Review budget for March', 'Close by May 2027'],
      'a numeric date': ['Review 24/7 rota', 'Send report 3/4', 'Send report 3/4 at 5pm'],
      'a duration without "in"': ['Order 2 m', 'Block 2 hours', 'Reply within 2 hours'],
      'a bare number': ['Order 6', 'Look at 5', 'Ship version 2.10', 'Use ratio 16:9'],
      'an abbreviated weekday alone': ['Check where we sat', 'Get some sun', 'Get wed.'],
      'the end of a word': ['Update todo-today', 'Open example.com/today', 'Fix localhost:30'],
      'the whole text': ['tomorrow', 'tomorrow 6pm', 'by Friday', 'next Friday at 5', '(today)'],
      'the past': [
        'Do it now',
        'Summarize yesterday',
        'Check the alert yesterday at 5pm',
        'Summarize last Friday',
        'Summarize last Friday at 5pm',
        'Ship it today 9am',
        'Ship it this morning',
        'File minutes Jan 5',
        'File minutes Jan 22 2020 5pm',
        'Check logs 2026-12-01',
      ],
      'a nonexistent date or time': [
        'Pay Feb 29',
        'Pay Feb 30 5pm',
        'Pay 2027-13-01',
        'Pay 2027-02-30',
        'Pay 25:00',
        'Pay 17:75',
        'Pay tomorrow 13pm',
        'Pay tomorrow at 45',
      ],
      'the subject of the task': [
        'Share notes from Monday',
        'Move standup to 3pm',
        'Book a table for Friday 7pm',
        'Water plants every Friday',
        'Back up every day at 5pm',
        'Plan Black Friday',
        'Draft brief (client visits tomorrow)',
      ],
      'a time that punctuation separates from its day': ['Pay tomorrow (5pm)', 'Pay Friday; 5pm'],
      'a range': ['Workshop 2-4pm', 'Workshop 2pm - 4pm', 'Cover Monday - Friday'],
      'an unsupported day': [
        'Renew in 2 months',
        'Call next week at 5pm',
        'Pay on the 15th at 5pm',
      ],
    }),
  )('ignores %s', (_kind, texts) => {
    it.each(texts)('%j', (text) => {
      expect(parseTaskInput(text, options)).toEqual({
        title: text,
        description: '',
        deadlineUtc: null,
        deadlineRange: null,
      });
    });
  });

  it('returns the range of the phrase in the typed text', () => {
    const result = parseTaskInput('\n 🎉  Party by Friday 5pm!\nCake', options);
    expect(result.deadlineRange).toEqual({ start: 12, end: 25 });
  });

  it('restores the whole title when the deadline is dismissed', () => {
    expect(
      parseTaskInput('Cancel standup on Monday', { ...options, ignoreDeadline: true }),
    ).toEqual({
      title: 'Cancel standup on Monday',
      description: '',
      deadlineUtc: null,
      deadlineRange: null,
    });
  });

  it('returns further lines as the description', () => {
    expect(parseTaskInput('Draft brief tomorrow\r\nTwo pages\n\n  - tone', options)).toMatchObject({
      title: 'Draft brief',
      description: 'Two pages\n\n  - tone',
      deadlineUtc: tomorrowUtc,
    });
  });

  it('ignores a phrase in the description', () => {
    expect(parseTaskInput('Draft brief\nThey call tomorrow', options).deadlineUtc).toBeNull();
  });

  it('returns an empty title for blank text', () => {
    expect(parseTaskInput(' \n ', options)).toMatchObject({ title: '', description: '' });
  });

  it('counts the title limit in code points', () => {
    expect(parseTaskInput('🎉'.repeat(141), options)).toMatchObject({
      title: '🎉'.repeat(140),
      description: '🎉',
    });
  });

  it('moves a word that crosses the title limit to the description', () => {
    expect(parseTaskInput(`${'a'.repeat(135)} quarterly report\nDetails`, options)).toMatchObject({
      title: 'a'.repeat(135),
      description: 'quarterly report\nDetails',
    });
  });

  it('finds the deadline at the end of a line of 4,000 characters', () => {
    expect(parseTaskInput(`${'a'.repeat(3991)} tomorrow`, options)).toEqual({
      title: 'a'.repeat(140),
      description: 'a'.repeat(3851),
      deadlineUtc: tomorrowUtc,
      deadlineRange: { start: 3992, end: 4000 },
    });
  });
});
