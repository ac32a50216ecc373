import createIconSet from '@expo/vector-icons/createIconSet';

import glyphs from '@/assets/fonts/feather.json';
import font from '@/assets/fonts/feather.ttf';

/** The Feather icons in use. assets/fonts/README.md says how to add one. */
export const IconSet = createIconSet(glyphs, 'feather', font);
