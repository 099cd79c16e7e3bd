import { useWindowDimensions } from 'react-native';
import { useTheme } from './theme';

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const { textSize } = useTheme();
  const largeText = textSize === 'large' || fontScale > 1.2;
  return {
    /** Room for the side rail, and the list beside the detail. */
    wide: width >= 1000,
    /** Sheets become dialogs in the middle of the window. */
    roomy: width >= 640,
    /** Things that are usually side by side go one above the other. */
    stacked: width < (largeText ? 640 : 350),
    /** Too short to pin more than a line or two. */
    short: height < 600,
  };
}
