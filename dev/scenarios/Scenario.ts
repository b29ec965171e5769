import type { NavigationContainerRef } from '@react-navigation/native';
import type { LocationFix } from '../../src/domain/geodesy/LocationFix';
import type { RouteName, RouteParams } from '../../src/navigation/routes';
import type { AppStores } from '../../src/stores/AppStores';
import type { FakeServices } from '../fakes/createFakeServices';

/** `press` and `fill` take an accessible name, or its first words. */
export type ScenarioStep =
  | { press: string }
  | { fill: string; text: string }
  | { waitForText: string }
  | { scrollToText: string }
  | { scrollToEnd: true };

export interface ScenarioContext {
  services: FakeServices;
  stores: AppStores;
  navigation: NavigationContainerRef<RouteParams>;
}

/** A named state of the app. The defaults are a populated Pro user on Home. */
export interface Scenario {
  /** `area/state`, such as `trips/empty`. */
  name: string;
  route?: RouteName;
  params?: RouteParams[RouteName];
  /** `empty` has only the settings and the entitlement. `none` is a new install. */
  records?: 'populated' | 'empty' | 'none';
  isPro?: boolean;
  /**
   * What the receiver reports after `run`; null is no signal. Omitted fields
   * come from the app's last fix, or else from the default position.
   */
  fix?: Partial<LocationFix> | null;
  /** Reserves a keyboard's height in screenshots. */
  isKeyboardOpen?: boolean;
  /** Seeds records and sets the fakes' state before the launch. */
  setUp?(services: FakeServices): unknown;
  /** Runs, and is awaited, once `route` is on screen. */
  run?(context: ScenarioContext): unknown;
  /** Performed by `npm run screenshots` after `run`. */
  steps?: ScenarioStep[];
}

export type ScenarioOptions = Omit<Scenario, 'name'>;
