import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const listeners = new Set();

/** Makes the preset's inert AppState deliver the changes of setAppState. */
export const installAppState = () => {
  listeners.clear();
  AppState.currentState = 'active';
  AppState.addEventListener = (eventName, listener) => {
    if (eventName === 'change') {
      listeners.add(listener);
    }
    return { remove: () => listeners.delete(listener) };
  };
};

/** @param {'active' | 'inactive' | 'background'} state */
export const setAppState = state =>
  act(async () => {
    AppState.currentState = state;
    [...listeners].forEach(listener => listener(state));
  });
