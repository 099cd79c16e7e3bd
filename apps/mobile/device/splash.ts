import * as SplashScreen from 'expo-splash-screen';

// It would otherwise go at the first frame, which is empty while the stored session is read.
void SplashScreen.preventAutoHideAsync();

export function hideSplash(): void {
  SplashScreen.hide();
}
