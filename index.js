import { createNativeServices } from './src/platform/createNativeServices';
import { registerApp } from './src/platform/registerApp';

registerApp(createNativeServices());
