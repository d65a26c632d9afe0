import Ionicons from '@expo/vector-icons/Ionicons';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { loadAsync } from 'expo-font';

/** Never rejects: without the fonts the app is still usable in the system typeface. */
export async function loadFonts(): Promise<void> {
  const fonts = { Figtree_400Regular, Figtree_600SemiBold, Figtree_700Bold, ...Ionicons.font };
  await loadAsync(fonts).catch(() => undefined);
}
