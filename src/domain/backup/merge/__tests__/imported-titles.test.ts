import { getBaseTitle } from '../imported-titles';

it.each(['Dal (imported)', 'Dal (importiert 2)', 'Dal (imported) (geïmporteerd)'])(
  'removes the import suffixes of %j',
  (title) => {
    expect(getBaseTitle(title)).toBe('Dal');
  },
);
