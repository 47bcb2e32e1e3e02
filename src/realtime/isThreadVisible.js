import { focusManager } from '@tanstack/react-query';

export const isThreadVisible = navigationRef =>
  focusManager.isFocused() &&
  navigationRef.getCurrentRoute()?.name === 'Messages';
