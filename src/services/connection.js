import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from '../utils/store';

/** Whether the device has a network at all. */
export const hasLink = createStore(true);
/** Whether the server answered the last time that it was asked. */
export const isReachable = createStore(true);
export const isInFront = createStore(true);

export function watchDevice() {
  // NetInfo's own reachability check would call Google.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    hasLink.set(isConnected !== false);
    if (!hasLink.get()) isReachable.set(false);
  });
  const appState = AppState.addEventListener('change', (state) => {
    isInFront.set(state !== 'background');
    // iOS reports no network change that happened while the app was away.
    if (state === 'active') NetInfo.refresh();
  });

  return () => {
    stopNetInfo();
    appState.remove();
  };
}

/** Calls back now, and on each change, with whether the app is in front and has a link. */
export function watchReadiness(listener) {
  const report = () => listener(isInFront.get() && hasLink.get());
  const stops = [isInFront.subscribe(report), hasLink.subscribe(report)];
  report();
  return () => stops.forEach((stop) => stop());
}
