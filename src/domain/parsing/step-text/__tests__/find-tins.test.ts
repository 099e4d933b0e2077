import type { Language } from '@domain/languages/language';
import type { Tin } from '@domain/measures/tin';
import { createTokenLine } from '@domain/parsing/tokens/token-line';

import { findTinSpans } from '../find-tins';

const findTins = (text: string, language: Language) =>
  findTinSpans(createTokenLine(text, language)).map(({ tin }) => tin);

it.each<[Language, string, Partial<Tin>]>([
  ['en', 'Line a 20cm/8in loose-bottomed cake tin.', { shape: 'round', width: 20, unit: 'cm', count: 1 }],
  ['en', 'Butter an 8-inch square baking dish.', { shape: 'square', width: 8, unit: 'inch' }],
  ['en', 'Grease a 13- by 9-inch pan.', { shape: 'rectangular', width: 13, length: 9, unit: 'inch' }],
  ['en', 'Pour into a 9x13 pan.', { shape: 'rectangular', width: 9, length: 13, unit: 'inch' }],
  ['en', 'Use a 4 x 8 inch loaf pan.', { shape: 'rectangular', width: 4, length: 8, count: 1 }],
  ['en', 'Flour two 9x2-inch round pans.', { shape: 'round', width: 9, count: 2 }],
  ['en', 'Line 2 x 20cm sandwich tins.', { shape: 'round', width: 20, count: 2 }],
  ['de', 'Eine 26er Springform fetten.', { shape: 'round', width: 26, unit: 'cm' }],
  ['de', 'In eine Springform (Ø 24 cm) füllen.', { shape: 'round', width: 24 }],
  ['fr', 'Beurrer un moule carré de 20 cm.', { shape: 'square', width: 20 }],
  ['es', 'Engrasar un molde de 20 x 30 cm.', { shape: 'rectangular', width: 20, length: 30 }],
  ['it', 'Imburrare una tortiera da 22 cm.', { shape: 'round', width: 22 }],
  ['nl', 'Vet een springvorm van 24 cm in.', { shape: 'round', width: 24 }],
  ['nl', 'Bekleed een quichevorm van 28 cm.', { shape: 'round', width: 28 }],
  ['nl', 'Neem een vorm met een doorsnede van 22 cm.', { shape: 'round', width: 22 }],
  ['de', 'Eine Tarteform mit 28 cm Durchmesser fetten.', { shape: 'round', width: 28 }],
  ['es', 'Forrar un molde de 24 centímetros.', { shape: 'round', width: 24, unit: 'cm' }],
  ['it', 'Foderare uno stampo a cerniera da 20 cm.', { shape: 'round', width: 20 }],
  ['de', 'Eine Keramikform (24 cm) fetten.', { shape: 'round', width: 24 }],
  ['nl', 'Vet een slofvorm van 10 x 30 cm in.', { shape: 'rectangular', width: 10, length: 30 }],
  ['fr', 'Beurrer un moule en silicone de 22 cm.', { shape: 'round', width: 22 }],
  ['es', 'Forrar un molde para tarta de 26 cm.', { shape: 'round', width: 26 }],
])('reads the tin in %s of "%s"', (language, text, expectedTin) => {
  expect(findTins(text, language)).toMatchObject([expectedTin]);
});

it.each([
  'Heat a 12-inch frying pan.',
  'Roll into a 30 cm circle and lay it in the tin.',
  'Set the pan 6 inches from the grill.',
  'Grease a 9-inch loaf pan.',
])('finds no tin of a known area in "%s"', (text) => {
  expect(findTins(text, 'en')).toEqual([]);
});

it('finds no tin in the German verb "formen"', () => {
  expect(findTins('Eine Rolle von 30 cm formen.', 'de')).toEqual([]);
});

it.each<[Language, string]>([
  ['de', 'Eine 25 cm lange Silikonform fetten.'],
  ['fr', 'Beurrer un moule à pain de 25 cm.'],
  ['es', 'Engrasar un molde para pan de 25 cm.'],
  ['it', 'Imburrare uno stampo per plumcake da 25 cm.'],
  ['nl', 'Vet een broodvorm van 25 cm in.'],
])('finds no tin of a known area in %s of "%s"', (language, text) => {
  expect(findTins(text, language)).toEqual([]);
});
