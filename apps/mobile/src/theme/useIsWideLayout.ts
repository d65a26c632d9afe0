import { Dimensions } from 'react-native';
import { create } from 'zustand';

const WIDE_LAYOUT_MIN_WIDTH = 900;

function isWindowWide(): boolean {
  return Dimensions.get('window').width >= WIDE_LAYOUT_MIN_WIDTH;
}

/** True when the window has room for the sidebar and the detail pane. */
export const useIsWideLayout = create<boolean>((setState) => {
  Dimensions.addEventListener('change', () => setState(isWindowWide()));
  return isWindowWide();
});
