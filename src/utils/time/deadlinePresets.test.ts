import { getDeadlinePresets } from './deadlinePresets';

function getPresetsAt(now) {
  return getDeadlinePresets({ now: Date.parse(now), timezone: 'Europe/Berlin' });
}

describe('getDeadlinePresets', () => {
  it('returns 18:00 today, tomorrow and on Monday', () => {
    expect(getPresetsAt('2027-01-12T15:41+01:00')).toEqual([
      { id: 'today', label: 'Today', deadlineUtc: '2027-01-12T17:00:00.000Z' },
      { id: 'tomorrow', label: 'Tomorrow', deadlineUtc: '2027-01-13T17:00:00.000Z' },
      { id: 'nextMonday', label: 'Monday', deadlineUtc: '2027-01-18T17:00:00.000Z' },
    ]);
  });

  it('moves Today to 23:59 after 18:00', () => {
    expect(getPresetsAt('2027-01-12T19:00+01:00')[0].deadlineUtc).toBe('2027-01-12T22:59:00.000Z');
  });

  it('omits Today in the last minute of the day', () => {
    const ids = getPresetsAt('2027-01-12T23:59:30+01:00').map(({ id }) => id);
    expect(ids).toEqual(['tomorrow', 'nextMonday']);
  });

  it('does not repeat Tomorrow on a Sunday', () => {
    expect(getPresetsAt('2027-01-17T12:00+01:00')[2]).toEqual({
      id: 'nextMonday',
      label: 'Next Monday',
      deadlineUtc: '2027-01-25T17:00:00.000Z',
    });
  });
});
