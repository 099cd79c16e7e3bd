import createIconSet from '@expo/vector-icons/createIconSet';
import glyphs from '@/assets/icons/glyphs.json';

export type IconName = keyof typeof glyphs;

/**
 * The Material Community Icons that the app uses, which are a hundredth of the whole font.
 * To add one, write its name where it is needed and run `npm run icons -w apps/mobile`.
 */
export default createIconSet(glyphs, 'countersign-icons', require('@/assets/icons/icons.ttf') as number);
