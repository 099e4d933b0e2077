import { buildCookmateFile } from '@test/builders/app-export-builders';
import { encodeText } from '@test/builders/foreign-file-builders';

import { readRecipe, readTitles } from './read-test-file';

it('carries over every field', async () => {
  const file = buildCookmateFile(`<preptime>10 min</preptime><cooktime>1 h</cooktime><quantity>4 servings</quantity>
    <url>https://example.com/soup</url><source><li>Aunt Meg</li></source><rating>3</rating>
    <comments><li>Salt &amp; taste.</li></comments><category>Soup</category><category>Winter</category>
    <imagepath>/storage/emulated/0/Pictures/Soup.jpg</imagepath>`);

  expect(await readRecipe({ 'my_cookbook.xml': file, 'images/Soup.jpg': 'a' })).toMatchObject({
    prepMinutes: 10,
    cookMinutes: 60,
    servings: 4,
    source: 'https://example.com/soup',
    rating: 3,
    notes: 'Salt & taste.\n\nSource: Aunt Meg',
    tagNames: ['Soup', 'Winter'],
    images: [encodeText('a')],
  });
});

it('skips a truncated recipe', async () => {
  const file = buildCookmateFile().replace('</cookbook>', '<recipe><title>Rolls</title><ingredient><li>500 g');

  expect(await readTitles(file)).toEqual(['Leek soup', 'Rolls (unreadable)']);
});
