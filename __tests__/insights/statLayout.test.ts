import {
  getHeadlineLayout,
  getTileVariant,
  getWrappedLayout,
} from '@/components/stats/statLayout';

function buildStats(values, label = 'H') {
  return values.map(value => ({ label, name: label, value }));
}

describe('a headline', () => {
  const rates = buildStats(['1.000', '1.000', '2.333', '3.333']);

  test.each([
    [332, { valueVariant: 'numberLarge', columnCount: 4 }],
    [262, { valueVariant: 'number', columnCount: 4 }],
    [194, { valueVariant: 'number', columnCount: 2 }],
  ])('of four long rates in %d pt is %j', (width, expected) => {
    expect(getHeadlineLayout(rates, width)).toEqual(expected);
  });

  test('widens the cell of one long value before it shrinks the digits', () => {
    const stats = buildStats(['1.000', '6', '2', '148.50']);

    expect(getHeadlineLayout(stats, 262)).toEqual({
      valueVariant: 'numberLarge',
      columnCount: null,
    });
  });

  test('wraps when its touch targets would leave no gap between values', () => {
    const stats = buildStats(['3.0', '3.00', '2.33', '0.000', '0.000']);

    expect(getHeadlineLayout(stats, 262, 44).columnCount).toBe(3);
  });

  test('wraps when its labels do not fit', () => {
    const stats = buildStats(['1', '2', '3', '4'], '평균자책점');

    expect(getHeadlineLayout(stats, 194).columnCount).toBe(2);
  });
});

test('counts are spread evenly over their rows', () => {
  const stats = buildStats(Array(9).fill('0'));

  expect(getWrappedLayout(stats, 332).columnCount).toBe(5);
});

test('a long last count does not widen every column', () => {
  const stats = buildStats([...Array(12).fill('0'), '2,454']);

  expect(getWrappedLayout(stats, 262).columnCount).toBe(5);
});

test.each([
  ['.314', 'numberHero'],
  ['148.50', 'numberLarge'],
])('a narrow tile draws %s in %s', (value, expected) => {
  expect(getTileVariant(value, 106)).toBe(expected);
});
