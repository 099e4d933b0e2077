import { LimitExceededError } from './errors';
import { isInRange, type NumberRange } from './number-range';

/** Throws `LimitExceededError` if `value` is above `max`. `valueName` names the value in the message. */
export function assertAtMost(valueName: string, value: number, max: number): void {
  if (value > max) throw new LimitExceededError(`${valueName} is ${value}, expected at most ${max}`);
}

/** Throws `LimitExceededError` unless `value` is in `range`. */
export function assertInRange(valueName: string, value: number, range: NumberRange): void {
  if (!isInRange(value, range)) {
    throw new LimitExceededError(`${valueName} is ${value}, expected ${range.min} to ${range.max}`);
  }
}
