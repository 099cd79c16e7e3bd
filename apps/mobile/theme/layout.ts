import { useWindowDimensions } from 'react-native';
import { useTheme } from '@/context/theme';

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const { textSize } = useTheme();
  const largeText = textSize === 'large' || fontScale > 1.2;
  return {
    /** Room for the side rail, and the list beside the detail. */
    desk: width >= 1000,
    /** Sheets become dialogs in the middle of the window. */
    roomy: width >= 640,
    /** What would stand side by side goes one above the other. */
    stacked: width < (largeText ? 640 : 350),
    /** Too low for more than a line or two to stay pinned. */
    low: height < 600,
  };
}
