import { splitPhraseList } from '../phrase-index';

describe('splitPhraseList', () => {
  it('expands each alternation in brackets', () => {
    expect(splitPhraseList('(hell|dunkel)rot(|e)')).toEqual(['hellrot', 'hellrote', 'dunkelrot', 'dunkelrote']);
  });

  it('keeps brackets without a bar, and a bar without brackets', () => {
    expect(splitPhraseList('(s), bake|baked')).toEqual(['(s)', 'bake|baked']);
  });
});
