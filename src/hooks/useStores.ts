import { createContext, useContext } from 'react';
import type { AppStores } from '../stores/AppStores';

export const StoresContext = createContext<AppStores | null>(null);

export function useStores(): AppStores {
  const stores = useContext(StoresContext);
  if (stores === null) {
    throw new Error('useStores must be called inside StoresContext');
  }
  return stores;
}
