import Feather from '@expo/vector-icons/Feather';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import { loadAsync } from 'expo-font';

/** Settles once screens can be drawn. A font that fails to load never keeps the journal shut. */
export const loadFonts = (): Promise<void> =>
  loadAsync({
    ...Feather.font,
    Fraunces_600SemiBold,
    SourceSans3_400Regular,
    SourceSans3_600SemiBold,
  }).catch(() => undefined);
