import { searchTimezones } from './searchTimezones';

describe('searchTimezones', () => {
  it.each([
    [' new  YORK ', 'America/New_York'],
    ['America/New_York', 'America/New_York'],
    ['sao pa', 'America/Sao_Paulo'],
    ['San Francisco', 'America/Los_Angeles'],
    ['mumbai', 'Asia/Kolkata'],
    ['india', 'Asia/Kolkata'],
    ['kiev', 'Europe/Kyiv'],
    ['germany', 'Europe/Berlin'],
    ['london', 'Europe/London'],
    ['utc', 'UTC'],
  ])('ranks first for %j the zone %s', (query, expected) => {
    expect(searchTimezones(query)[0].timezone).toBe(expected);
  });

  it('describes a zone by its country and other cities', () => {
    expect(searchTimezones('berlin')).toEqual([
      { timezone: 'Europe/Berlin', city: 'Berlin', description: 'Germany · Hamburg, Munich, Köln' },
    ]);
  });

  it('lists the zones by city for a blank query', () => {
    const cities = searchTimezones('').map(({ city }) => city);
    expect(cities.slice(0, 3)).toEqual(['Abidjan', 'Accra', 'Adak']);
  });

  it('returns nothing for an unknown city', () => {
    expect(searchTimezones('gotham')).toEqual([]);
  });
});
