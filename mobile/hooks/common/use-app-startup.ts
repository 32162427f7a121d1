import Ionicons from '@expo/vector-icons/Ionicons';
import { Montserrat_400Regular } from '@expo-google-fonts/montserrat/400Regular';
import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useGetAccountQuery } from '@/store/api/account-api';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { monitorConnectivity } from '@/store/thunks/connectivity';
import { restoreSession } from '@/store/thunks/session';

const FONTS = {
  Montserrat_400Regular,
  Montserrat_500Medium,
  Montserrat_600SemiBold,
  Montserrat_700Bold,
  ...Ionicons.font,
};

/** Loads fonts and the stored session. Returns true when the first screen can be shown. */
export function useAppStartup(): boolean {
  const dispatch = useAppDispatch();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isRestored = useAppSelector((state) => state.session.isRestored);
  const isSignedIn = useAppSelector((state) => state.session.account !== null);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  // Refreshes the stored account at launch and after each reconnection.
  useGetAccountQuery(undefined, { skip: !isSignedIn, selectFromResult: () => ({}) });

  useEffect(() => {
    void dispatch(restoreSession());
    return dispatch(monitorConnectivity());
  }, [dispatch]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady;
}
