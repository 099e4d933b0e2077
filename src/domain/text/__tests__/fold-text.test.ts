import { foldText } from '../fold-text';

describe('foldText', () => {
  it.each([
    ['Gruyère', 'gruyere'],
    ['Soße', 'sosse'],
    ['Smørrebrød', 'smorrebrod'],
    ['Œufs', 'oeufs'],
    ['İmam bayıldı', 'imam bayildi'],
    ['ΣΟΥΠΕΣ', 'σουπεσ'],
    ['Shepherd’s “pie”', 'shepherd\'s "pie"'],
    ['9″ tart', '9" tart'],
    ['1½ cups', '1 1/2 cups'],
    ['麻婆豆腐', '麻婆豆腐'],
  ])('folds "%s" to "%s"', (text, expected) => {
    expect(foldText(text)).toBe(expected);
  });
});
