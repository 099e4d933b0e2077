import glyphMap from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';

import { ICON_GLYPHS } from '../icon-glyphs';

it('has the code points of the installed font', () => {
  expect(glyphMap).toMatchObject(ICON_GLYPHS);
});
