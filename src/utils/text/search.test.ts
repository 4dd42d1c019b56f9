import { findMatchRanges, matchesSearchQuery, normalizeSearchText } from './search';

describe('normalizeSearchText', () => {
  it.each([
    ['JÖRG', 'jorg'],
    ['Größe', 'grosse'],
    ['Łukasz Søren', 'lukasz soren'],
    ['İstanbul', 'istanbul'],
    ['रिपोर्ट', 'रिपोर्ट'],
  ])('normalizes %j to %j', (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });
});

describe('matchesSearchQuery', () => {
  it.each([
    ['marin ZOE', true],
    [' ', true],
    ['zoe fischer', false],
  ])('matches "Zoé Marin" against %j: %s', (query, expected) => {
    expect(matchesSearchQuery('Zoé Marin', query)).toBe(expected);
  });
});

describe('findMatchRanges', () => {
  it.each([
    ['Café or CAFE', 'cafe', ['Café', 'CAFE']],
    ['Cafe\u0301 menu', 'café', ['Cafe\u0301']],
    ['🎉 Größe der Box', 'box grosse', ['Größe', 'Box']],
    ['ΟΔΟΣ', 'οδος', ['ΟΔΟΣ']],
    ['회의 자료', '자료', ['자료']],
    ['budget', 'bud dget', ['budget']],
    ['50% (a.*)', '.*', ['.*']],
    ['text', ' ', []],
  ])('finds in %j the matches of %j', (text, query, expected) => {
    const matches = findMatchRanges(text, query).map(({ start, end }) => text.slice(start, end));
    expect(matches).toEqual(expected);
  });
});
