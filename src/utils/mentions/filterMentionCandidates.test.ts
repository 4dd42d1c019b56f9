import { filterMentionCandidates } from './filterMentionCandidates';

const names = ['Jörg Weiß', 'Zoé Marin', 'Marcus Reed', "Anne-Marie O'Neil"];
const candidates = names.map((displayName) => ({ displayName }));

describe('filterMentionCandidates', () => {
  it.each([
    ['', names],
    ['jor', ['Jörg Weiß']],
    ['WEISS', ['Jörg Weiß']],
    ['Zoé Ma', ['Zoé Marin']],
    ['zoe ', ['Zoé Marin']],
    ['reed m', ['Marcus Reed']],
    ['mar', ['Marcus Reed', 'Zoé Marin', "Anne-Marie O'Neil"]],
    ['o’ne', ["Anne-Marie O'Neil"]],
    ['arcus', []],
    ['marcus m', []],
    ['marcus check this', []],
  ])('matches %j with %j', (query, expected) => {
    const matches = filterMentionCandidates(candidates, query);
    expect(matches.map(({ displayName }) => displayName)).toEqual(expected);
  });
});
