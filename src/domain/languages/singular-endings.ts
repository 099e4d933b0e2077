import type { PhraseList } from '@domain/text/phrase-index';

/**
 * The `plural>singular` endings of `getSingularWord`. One without a singular loses its "s", and "^" is the start of the
 * word. Stored product keys derive from them, so they must not change.
 */
export const SINGULAR_ENDINGS: PhraseList = `s, ss>ss, us>us, ches>ch, shes>sh, sses>ss, xes>x, oes>o, ies>y,
  leaves>leaf, loaves>loaf, alves>alf, chilies>chili, chillies>chilli, molasses>molasses, cookies, brownies, blondies,
  smoothies, veggies, hoagies, toasties, sweeties, ^bries, quiches, brioches, ganaches, mousses, tiramisus, yuzus,
  sloes, ^roes`;
