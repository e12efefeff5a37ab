import { useWindowDimensions } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

/** How much room the app has. Large text counts as a smaller screen. */
export function useRoom() {
  const { fontScale } = useWindowDimensions();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const width = frame.width - insets.left - insets.right;
  return {
    width,
    fontScale,
    isNarrow: width / fontScale < 300,
    isShort: frame.height / fontScale < 520,
  };
}
