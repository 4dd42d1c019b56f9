import { getTimezoneCity } from './getTimezoneCity';

describe('getTimezoneCity', () => {
  it.each([
    ['America/New_York', 'New York'],
    ['America/Detroit', 'Detroit'],
    ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
    ['America/Sao_Paulo', 'São Paulo'],
    ['America/Indianapolis', 'Indianapolis'],
    ['Europe/Amsterdam', 'Amsterdam'],
    ['Europe/Kiev', 'Kyiv'],
    ['Asia/Calcutta', 'Kolkata'],
    ['US/Pacific', 'Los Angeles'],
    ['Etc/UTC', 'UTC'],
    ['Etc/GMT+5', 'GMT-5'],
  ])('formats %j as %j', (timezone, expected) => {
    expect(getTimezoneCity(timezone)).toBe(expected);
  });
});
