import { CommonActions, type NavigationAction } from '@react-navigation/native';
import type { ParameterlessRouteName } from './routes';

/** Returns to the route if it is already in the stack, and otherwise pushes it. */
export function openRoute(
  navigation: { dispatch(action: NavigationAction): void },
  route: ParameterlessRouteName,
): void {
  navigation.dispatch(CommonActions.navigate(route, undefined, { pop: true }));
}
