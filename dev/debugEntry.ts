// The entry of debug builds, named in MainApplication.kt and AppDelegate.swift.
import { createNativeServices } from '../src/platform/createNativeServices';
import { registerApp } from '../src/platform/registerApp';

registerApp(createNativeServices());
