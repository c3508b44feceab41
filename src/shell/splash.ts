import { hide, preventAutoHideAsync } from 'expo-splash-screen';

// The splash stays until there is a screen to show, so that launch has no blank frame.
void preventAutoHideAsync();

export const hideSplash = (): void => hide();
