import { toggleItem } from './toggleItem';

it('appends an absent item', () => {
  expect(toggleItem(['b'], 'a')).toEqual(['b', 'a']);
});

it('removes a present item', () => {
  expect(toggleItem(['a', 'b', 'c'], 'b')).toEqual(['a', 'c']);
});

it('compares items by the result of getKey', () => {
  expect(toggleItem([{ id: 'a' }, { id: 'b' }], { id: 'a' }, ({ id }) => id)).toEqual([
    { id: 'b' },
  ]);
});
