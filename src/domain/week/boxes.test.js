import { stack } from './boxes';

const item = (wanted, bounds) => ({ wanted, height: 30, least: 0, most: 1000, ...bounds });

test('items that have room stay where they want to be', () => {
  expect(stack([item(10), item(40), item(500)])).toEqual([10, 40, 500]);
});

test('items that collide move apart by equal amounts', () => {
  expect(stack([item(100), item(100), item(100), item(400)])).toEqual([70, 100, 130, 400]);
});

test('a bound on one item holds back those that it touches', () => {
  expect(stack([item(100, { least: 95 }), item(100)])).toEqual([95, 125]);
  expect(stack([item(100), item(100, { most: 100 })])).toEqual([70, 100]);
});
