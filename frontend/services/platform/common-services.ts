import { resolveLocale } from '@pora/core/api';
import { normalizeTimeZone } from '@pora/core/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { createHttpTransport } from '../api/http-api';
import { openLiveSocket } from '../api/live-socket';
import type { Services } from '../services';
import { createStore, type Store } from '../store';

function watchConnectivity(): Store<boolean> {
  const isOnline = createStore(true);
  // NetInfo's default reachability probe would call a Google server from every iPhone.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => isOnline.setValue(isConnected !== false));
  return isOnline;
}

function watchForeground(): Store<boolean> {
  const isForeground = createStore(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => isForeground.setValue(state !== 'background'));
  return isForeground;
}

export function createCommonServices(origin: string) {
  return {
    clock: { now: () => Date.now() },
    storage: AsyncStorage,
    isOnline: watchConnectivity(),
    isForeground: watchForeground(),
    getDeviceLocale: () => resolveLocale(getLocales()[0].languageTag),
    getDeviceTimeZone: () => normalizeTimeZone(getCalendars()[0].timeZone ?? ''),
    createTransport: (token) => createHttpTransport(origin, token),
    openSocket: (token, handlers) => openLiveSocket(origin, token, handlers),
  } satisfies Partial<Services>;
}
