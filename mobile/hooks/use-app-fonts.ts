import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { fonts } from '@/constants/theme';

/** Returns true once loading has finished. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fonts.serif]: require('../assets/fonts/SourceSerif4_400Regular.ttf'),
    [fonts.regular]: require('../assets/fonts/Inter_400Regular.ttf'),
    [fonts.semibold]: require('../assets/fonts/Inter_600SemiBold.ttf'),
    [fonts.bold]: require('../assets/fonts/Inter_700Bold.ttf'),
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
