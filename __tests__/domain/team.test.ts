import { getTeamMonogram } from '@/domain/team';

test.each([
  ['Herons', 'H'],
  ['mapo  herons baseball club', 'MH'],
  ['마포 헤런스', '마헤'],
  ['🦉 Owls', '🦉O'],
])('the monogram of %s is %s', (name, expected) => {
  expect(getTeamMonogram({ name })).toBe(expected);
});
