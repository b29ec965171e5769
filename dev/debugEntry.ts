// The entry of debug builds, named in MainApplication.kt and AppDelegate.swift.
import { DevSettings } from 'react-native';
import { createNativeServices } from '../src/platform/createNativeServices';
import { registerApp } from '../src/platform/registerApp';
import { FakeBilling } from './fakes/FakeBilling';

const services = createNativeServices();
const billing = new FakeBilling(services.clock);

DevSettings.addMenuItem('Grant Pro', () => billing.setPurchase());
DevSettings.addMenuItem('Refund Pro', () =>
  billing.setPurchase({ state: 'revoked' }),
);
registerApp({ ...services, billing });
