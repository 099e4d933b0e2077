import { createPressGuard } from '../press-guard';

const FIRST_TOUCH = { pageX: 100, pageY: 100, timestamp: 1000 };

function createClaimedGuard() {
  const guard = createPressGuard();
  guard.recordTouch(FIRST_TOUCH);
  guard.claimSequence('delete');
  return guard;
}

it.each([
  ['at the same point after 600 ms', { timestamp: 1600 }, false],
  ['at the same point after 601 ms', { timestamp: 1601 }, true],
  ['a few points away', { pageX: 112, pageY: 88, timestamp: 1300 }, false],
  ['one target away', { pageY: 144, timestamp: 1100 }, true],
])('a claim by another control %s', (_description, touch, expected) => {
  const guard = createClaimedGuard();

  guard.recordTouch({ ...FIRST_TOUCH, ...touch });

  expect(guard.claimSequence('confirm')).toBe(expected);
});

it('grants a repeated claim by the same control', () => {
  const guard = createClaimedGuard();

  guard.recordTouch({ ...FIRST_TOUCH, timestamp: 1100 });

  expect(guard.claimSequence('delete')).toBe(true);
});

it('measures the interval from the latest touch, even one that hit no control', () => {
  const guard = createClaimedGuard();

  guard.recordTouch({ ...FIRST_TOUCH, timestamp: 1400 });
  guard.recordTouch({ ...FIRST_TOUCH, timestamp: 1800 });

  expect(guard.claimSequence('confirm')).toBe(false);
});
