import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export const useOnline = () => useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());

export const useInForeground = () =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
