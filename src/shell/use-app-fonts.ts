import Feather from '@expo/vector-icons/Feather';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import { useFonts } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';

/** True once screens can be drawn. A font that fails to load never keeps the journal shut. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({
    ...Feather.font,
    Fraunces_600SemiBold,
    SourceSans3_400Regular,
    SourceSans3_600SemiBold,
  });
  const isReady = loaded || error !== null;
  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);
  return isReady;
}
