import type { ComponentType } from 'react';
import { HomeScreen } from '../screens/Home/HomeScreen';
import type { RouteName, ScreenProps } from './routes';

type ScreenRegistry = {
  [Name in RouteName]?: () => ComponentType<ScreenProps<Name>>;
};

/** With Metro's inline requires, a screen's module loads when it first opens. */
export const SCREENS: ScreenRegistry = {
  Home: () => HomeScreen,
};
