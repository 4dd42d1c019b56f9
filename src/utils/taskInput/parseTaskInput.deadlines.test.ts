import { describeInDeviceTimezones } from '../../../test/support/deviceTimezones';
import { parseTaskInput } from './parseTaskInput';

// A Tuesday.
const options = { now: new Date('2027-01-12T15:41+01:00'), timeZone: 'Europe/Berlin' };

describeInDeviceTimezones('parseTaskInput', () => {
  it.each([
    ['Draft brief tomorrow 6pm', 'Draft brief', '01-13T18:00'],
    ['Draft brief tomorrow at 6', 'Draft brief', '01-13T18:00'],
    ['Send March invoices by Friday 5pm', 'Send March invoices', '01-15T17:00'],
    ['Call the bank in 2 hours', 'Call the bank', '01-12T17:41'],
    ['Ship it today', 'Ship it', '01-12T18:00'],
    ['Plan standup Tuesday', 'Plan standup', '01-19T18:00'],
    ['Prepare slides Jan 22 14:30', 'Prepare slides', '01-22T14:30'],
    ['Book the room for Jan 22 by tomorrow', 'Book the room for Jan 22', '01-13T18:00'],
    ["Send Monday's notes Friday", "Send Monday's notes", '01-15T18:00'],
    ['Review notes from Monday tomorrow', 'Review notes from Monday', '01-13T18:00'],
    ['Review budget for March by 5pm', 'Review budget for March', '01-12T17:00'],
    ['Send notes from Monday by 5pm', 'Send notes from Monday', '01-12T17:00'],
    ['Review chapter 3 March 5', 'Review chapter 3', '03-05T18:00'],
    ['Fix bug 12 tomorrow', 'Fix bug 12', '01-13T18:00'],
    ['Check in tomorrow', 'Check in', '01-13T18:00'],
    ['Turn it on in 2 hours', 'Turn it on', '01-12T17:41'],
    ['Decide what to ask for by Friday', 'Decide what to ask for', '01-15T18:00'],
    ['Fix the button Friday', 'Fix the button', '01-15T18:00'],
    ['Draft brief, tomorrow', 'Draft brief', '01-13T18:00'],
    ['Draft brief - tomorrow', 'Draft brief', '01-13T18:00'],
    ['Draft brief (by tomorrow)', 'Draft brief', '01-13T18:00'],
    ['Cut the order by 20 tomorrow', 'Cut the order by 20', '01-13T18:00'],
    ['資料を作る tomorrow', '資料を作る', '01-13T18:00'],
  ])('splits %j into %j and %s', (text, title, localTime) => {
    const deadlineUtc = new Date(`2027-${localTime}+01:00`).toISOString();
    expect(parseTaskInput(text, options)).toMatchObject({ title, deadlineUtc });
  });

  const phrasesByLocalTime = {
    '01-12T16:11': ['in 30 minutes', 'in 30 min', 'in 30m', 'in half an hour'],
    '01-12T16:41': ['in an hour', 'in one hour', 'in 1h', 'due in 1 hr'],
    '01-12T17:11': ['in 1.5 hours', 'in 90 mins', 'in 1 hour and 30 minutes', 'in 1h30m'],
    '01-12T17:30': ['17:30', 'at 5:30', '5.30pm', '5:30 PM', '530pm'],
    '01-12T18:00': ['6 PM', '6p.m.', '6 p.m', 'at 6pm!', 'TODAY', 'due: today', 'by EOD today'],
    '01-12T20:00': ['tonight', 'by tonight', 'this evening'],
    '01-12T21:00': ['tonight at 9', '9pm tonight', 'this evening at 9'],
    '01-13T00:00': ['by midnight', 'tonight at 12', 'midnight tonight', '12am'],
    '01-13T01:00': ['tonight at 1am', 'tonight at 1'],
    '01-13T06:30': ['tomorrow 06:30', 'tomorrow 6:30am', 'tomorrow morning at 6:30'],
    '01-13T07:00': ['tomorrow at 7 in the morning', 'tomorrow morning 7'],
    '01-13T08:00': ['tomorrow at 8'],
    '01-13T09:00': ['9am', '9:00', 'tomorrow morning', 'tomorrow in the morning'],
    '01-13T12:00': ['noon', 'by noon', 'tomorrow at noon', '12 noon tomorrow', 'tomorrow at 12'],
    '01-13T15:00': ['tomorrow afternoon', 'tomorrow afternoon at 3'],
    '01-13T15:41': ['15:41'],
    '01-13T17:00': [
      '5pm tomorrow',
      'by 5 tomorrow',
      'tomorrow, 5pm',
      'tomorrow @ 5',
      'tmrw 5',
      'tommorow 5pm',
      'weds 5pm',
      'tomorrow around 5pm',
      'tomorrow: 5pm',
    ],
    '01-13T18:00': ['Tomorrow.', 'tomorrow?! ', '  due   by  tomorrow   6  pm', 'in a day'],
    '01-13T19:00': ['tomorrow at 7', "tomorrow at 7 o'clock", 'tomorrow before 7pm'],
    '01-14T18:00': ['the day after tomorrow', 'in 2 days', 'by Thurs', 'in a couple of days'],
    '01-15T17:00': ['fri 5pm', 'Fri. at 5', '5pm on Friday', 'Friday - 5pm', 'in 3 days at 5pm'],
    '01-15T18:00': ['friday', 'this Friday', 'due on Friday', 'before Friday', 'Friday EOD'],
    '01-16T18:00': ['on Sat', 'by sat.', 'due Sat', 'this Sat'],
    '01-18T18:00': ['next Monday', 'next mon'],
    '01-22T14:30': ['2027-01-22 14:30', '2027-01-22T14:30', '14:30 Jan 22', '22 Jan at 2:30'],
    '01-22T17:00': ['22 Jan 5pm', 'Jan 22 5pm', '5pm on 22 Jan', 'Jan 22nd, 2027 at 5'],
    '01-22T18:00': [
      'next Friday',
      'Friday next week',
      'next week Friday',
      '22 January',
      '22. Jan',
      '22jan',
      'Jan 22nd',
      'Jan. 22',
      'jan22',
      'on the 22nd of January',
      'Friday, 22 Jan',
      '22 Jan 2027',
      '2027-01-22',
    ],
    '01-26T18:00': ['in two weeks', 'in 2 weeks'],
    '12-20T18:00': ['Dec 20'],
  };
  it.each(
    Object.entries(phrasesByLocalTime).flatMap(([localTime, phrases]) =>
      phrases.map((phrase) => [phrase, localTime]),
    ),
  )('reads the phrase %j as %s', (phrase, localTime) => {
    expect(parseTaskInput(`Draft brief ${phrase}`, options)).toMatchObject({
      title: 'Draft brief',
      deadlineUtc: new Date(`2027-${localTime}+01:00`).toISOString(),
    });
  });

  it.each([
    ['today', '2027-01-12T18:00+01:00', 'Europe/Berlin', '2027-01-12T23:59+01:00'],
    ['tonight', '2027-01-12T21:00+01:00', 'Europe/Berlin', '2027-01-12T23:59+01:00'],
    ['tomorrow', '2027-01-13T00:30+09:00', 'Asia/Tokyo', '2027-01-14T18:00+09:00'],
    ['tomorrow', '2027-12-31T23:30-08:00', 'America/Los_Angeles', '2028-01-01T18:00-08:00'],
    ['tomorrow 6pm', '2027-01-12T15:41+05:45', 'Asia/Kathmandu', '2027-01-13T18:00+05:45'],
    ['Jan 5', '2027-12-20T12:00+01:00', 'Europe/Berlin', '2028-01-05T18:00+01:00'],
    ['Feb 29', '2027-12-20T12:00+01:00', 'Europe/Berlin', '2028-02-29T18:00+01:00'],
    ['Sept 3', '2027-01-12T15:41+01:00', 'Europe/Berlin', '2027-09-03T18:00+02:00'],
    ['next Monday', '2027-01-17T12:00+01:00', 'Europe/Berlin', '2027-01-25T18:00+01:00'],
    ['tomorrow 6pm', '2027-03-27T12:00+01:00', 'Europe/Berlin', '2027-03-28T18:00+02:00'],
    ['9am', '2027-03-27T12:00+01:00', 'Europe/Berlin', '2027-03-28T09:00+02:00'],
    ['in 2 hours', '2027-03-28T01:30+01:00', 'Europe/Berlin', '2027-03-28T04:30+02:00'],
    ['tomorrow 2:30am', '2027-03-13T12:00-05:00', 'America/New_York', '2027-03-14T03:30-04:00'],
    ['tomorrow 2:30am', '2027-03-27T12:00-04:00', 'America/New_York', '2027-03-28T02:30-04:00'],
    ['tomorrow 1:30am', '2027-11-06T12:00-04:00', 'America/New_York', '2027-11-07T01:30-04:00'],
  ])('reads %j at %s in %s as %s', (phrase, now, timeZone, expected) => {
    const result = parseTaskInput(`Draft brief ${phrase}`, { now: Date.parse(now), timeZone });
    expect(result.deadlineUtc).toBe(new Date(expected).toISOString());
  });
});
