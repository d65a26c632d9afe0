import Ionicons from '@expo/vector-icons/Ionicons';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { useFonts } from 'expo-font';

const FONTS = { Figtree_400Regular, Figtree_600SemiBold, Figtree_700Bold, ...Ionicons.font };

/** Also true after a failed load, because the app is still usable in the system typeface. */
export function useAreFontsReady(): boolean {
  const [areLoaded, error] = useFonts(FONTS);
  return areLoaded || error !== null;
}
