import { calculateGaugePositions } from './gauge';

function getPositions(total, amount, limitAmount) {
  return calculateGaugePositions({
    total,
    target: { amount, limit: limitAmount && { amount: limitAmount } },
  });
}

test('a nearby limit ends a linear scale', () => {
  expect(getPositions(9, 18, 45)).toEqual({ total: 0.2, target: 0.4, limit: 1, scaleBreak: null });
});

test('a limit far above the target compresses the scale above the target', () => {
  expect(getPositions(75, 75, 2000)).toEqual({
    total: 0.35,
    target: 0.35,
    limit: 1,
    scaleBreak: 0.39,
  });
});

test('a limit below the target is marked before it', () => {
  expect(getPositions(0, 400, 350)).toMatchObject({ limit: expect.closeTo(0.7), target: 0.8 });
});

test('without a limit the target leaves room to its right', () => {
  expect(getPositions(45, 90, null)).toMatchObject({ total: 0.4, target: 0.8 });
});

test('a very large total fills the bar and keeps the marks apart', () => {
  expect(getPositions(100_000, 75, 2000)).toMatchObject({
    total: 1,
    target: 0.35,
    limit: expect.closeTo(0.866),
  });
});
