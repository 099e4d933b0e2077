import { cleanLine, cleanText, truncateText } from '../clean-text';

describe('cleanText', () => {
  it('removes U+0000', () => {
    expect(cleanText('so\u0000up')).toBe('soup');
  });

  it('converts line ends to LF', () => {
    expect(cleanText('a\r\nb\rc')).toBe('a\nb\nc');
  });
});

describe('cleanLine', () => {
  it('collapses every kind of white space', () => {
    expect(cleanLine('\ufeff Tomato\u00a0\n soup ')).toBe('Tomato soup');
  });

  it('leaves one space where a control character stood between two', () => {
    expect(cleanLine('Tomato \u0007 soup')).toBe('Tomato soup');
  });
});

describe('truncateText', () => {
  it('does not split a surrogate pair', () => {
    expect(truncateText('ab🍅', 3)).toBe('ab');
  });
});
