import type { Language } from '@domain/languages/language';
import { createTokenLine } from '@domain/parsing/tokens/token-line';

import { findDurations, findDurationSpans } from '../find-durations';

const findSpans = (text: string, language: Language = 'en') => findDurationSpans(createTokenLine(text, language));

it('includes days, with their offsets', () => {
  expect(findDurations('Cure 3 days.')).toMatchObject([{ seconds: 3 * 86_400, start: 5, end: 11 }]);
});

it.each<[Language, string, number, number | null]>([
  ['en', 'Bake for 20 to 25 minutes.', 20, 25],
  ['en', 'Bake for 45 minutes to 1 hr 15 min.', 45, 75],
  ['en', 'Chill for 2 hours (or up to 8 hours).', 120, 480],
  ['de', 'Eine Dreiviertelstunde backen.', 45, null],
  ['de', 'Zwischen 5 und 10 Min. ruhen lassen.', 5, 10],
  ['fr', 'Cuire 1 h 30 à feu doux.', 90, null],
  ['fr', 'Cuire 1h05.', 65, null],
  ['es', 'Cocer una hora y media.', 90, null],
  ['it', "Cuocere per mezz'ora.", 30, null],
  ['nl', 'Laat drie kwartier rijzen.', 45, null],
])('reads the bounds in %s of "%s"', (language, text, minutes, maxMinutes) => {
  expect(findSpans(text, language)).toMatchObject([
    { seconds: minutes * 60, maxSeconds: maxMinutes && maxMinutes * 60 },
  ]);
});

it.each<[Language, string, string[]]>([
  ['en', 'Roast for 1 hour, basting every 15 minutes.', ['wait', 'interval']],
  ['en', 'Make it 2 hours ahead. It keeps for 3 days.', ['offset', 'shelfLife']],
  ['de', 'Die Soße hält sich 12 Stunden.', ['shelfLife']],
  ['fr', 'Remuer toutes les 5 minutes.', ['interval']],
])('assigns roles in %s to "%s"', (language, text, expectedRoles) => {
  expect(findSpans(text, language).map(({ role }) => role)).toEqual(expectedRoles);
});

it.each<[Language, string, boolean[]]>([
  ['en', 'Fry for 3 minutes on each side, then rest 5 minutes.', [true, false]],
  ['de', 'Von jeder Seite 2 Minuten braten.', [true]],
  ['it', 'Rosolare 2 minuti per lato.', [true]],
])('marks a time per side in %s in "%s"', (language, text, expected) => {
  expect(findSpans(text, language).map(({ isPerSide }) => isPerSide)).toEqual(expected);
});

it.each([
  ['Cook on high for 4 hours or on low for 8 hours.', [false, true]],
  ['Bake 20 minutes or until set, then cool 5 minutes.', [false, false]],
])('marks the alternatives in "%s"', (text, expected) => {
  expect(findSpans(text).map(({ isAlternative }) => isAlternative)).toEqual(expected);
});
