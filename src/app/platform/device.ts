import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Linking, Platform } from 'react-native';
import { expo as app } from '../../../app.json';
import type { Device } from './contract';

/** The App Store gives an app its address only once it is listed there. */
const ios: { bundleIdentifier: string; appStoreUrl?: string } = app.ios;
const storeUrl =
  Platform.OS === 'android' ? `market://details?id=${app.android.package}` : ios.appStoreUrl;

const ignore = (): undefined => undefined;
let lastHolder = 0;

export const device: Device = {
  tick() {
    // Android's other haptics need the VIBRATE permission.
    const ticking =
      Platform.OS === 'android'
        ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
        : selectionAsync();
    ticking.catch(ignore);
  },

  openStorePage: storeUrl ? () => Linking.openURL(storeUrl) : null,

  keepAwake() {
    const tag = String(++lastHolder);
    const held = activateKeepAwakeAsync(tag);
    held.catch(ignore);
    return () => void held.then(() => deactivateKeepAwake(tag)).catch(ignore);
  },

  // iOS is `inactive` under a dialog or the notification shade, where codecs still run.
  isForeground: () => AppState.currentState !== 'background',

  onForegroundChange(listener) {
    let wasForeground = device.isForeground();
    const listening = AppState.addEventListener('change', (state) => {
      const isForeground = state !== 'background';
      if (isForeground !== wasForeground) listener((wasForeground = isForeground));
    });
    return () => listening.remove();
  },
};
