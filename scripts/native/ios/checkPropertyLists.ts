import { basename } from 'node:path';
import { z } from 'zod';
import { DEEP_LINKS } from '../../../src/navigation/deepLinks';
import { findPaths, getText, type ProjectFiles } from '../projectFiles';
import { APP_DIRECTORY, WIDGET_DIRECTORY } from './iosFiles';
import { parsePropertyList } from './parsePropertyList';

const APP_GROUP = '$(APP_GROUP_IDENTIFIER)';
const URL_SCHEME = new URL(DEEP_LINKS.Sos).protocol.replace(':', '');
/** Its pod copies the file into the app. */
const ICON_FONT = 'MaterialDesignIcons.ttf';

function requireItems(...expectedItems: string[]) {
  return z.array(z.string()).superRefine((items, context) => {
    for (const item of expectedItems.filter((name) => !items.includes(name))) {
      context.addIssue(`must include ${item}`);
    }
  });
}

const usageDescriptionSchema = z.string().min(1);

const appInfoSchema = z.object({
  AppGroupIdentifier: z.literal(APP_GROUP),
  CFBundleURLTypes: z.tuple([
    z.object({ CFBundleURLSchemes: requireItems(URL_SCHEME) }),
  ]),
  NSAlarmKitUsageDescription: usageDescriptionSchema,
  NSAppTransportSecurity: z.object({
    NSAllowsArbitraryLoads: z.literal(false),
  }),
  NSCameraUsageDescription: usageDescriptionSchema,
  NSLocationAlwaysAndWhenInUseUsageDescription: usageDescriptionSchema,
  // react-native-permissions requires it, although the app only checks the accuracy.
  NSLocationTemporaryUsageDescriptionDictionary: z.record(
    z.string(),
    usageDescriptionSchema,
  ),
  NSLocationWhenInUseUsageDescription: usageDescriptionSchema,
  NSMicrophoneUsageDescription: usageDescriptionSchema,
  NSMotionUsageDescription: usageDescriptionSchema,
  NSPhotoLibraryUsageDescription: usageDescriptionSchema,
  UIApplicationSceneManifest: z.object({
    UIApplicationSupportsMultipleScenes: z.literal(false),
  }),
  UIBackgroundModes: requireItems('audio', 'location'),
  UILaunchStoryboardName: z.literal('BootSplash'),
  UISupportedInterfaceOrientations: z.tuple([
    z.literal('UIInterfaceOrientationPortrait'),
  ]),
});

const widgetInfoSchema = z.object({
  AppGroupIdentifier: z.literal(APP_GROUP),
  NSExtension: z.object({
    NSExtensionPointIdentifier: z.literal('com.apple.widgetkit-extension'),
  }),
});

const entitlementsSchema = z.object({
  'com.apple.security.application-groups': requireItems(APP_GROUP),
  // A stricter class stops a recording from saving, and hides the widgets, while the phone is locked.
  'com.apple.developer.default-data-protection': z
    .literal('NSFileProtectionCompleteUntilFirstUserAuthentication')
    .optional(),
});

const privacyManifestSchema = z.object({
  NSPrivacyAccessedAPITypes: z.array(
    z.object({ NSPrivacyAccessedAPITypeReasons: z.array(z.string()).min(1) }),
  ),
  NSPrivacyCollectedDataTypes: z.tuple([]),
  NSPrivacyTracking: z.literal(false),
});

function createSchemas(fontNames: string[]): Record<string, z.ZodType> {
  return {
    [`${APP_DIRECTORY}/Info.plist`]: appInfoSchema.extend({
      UIAppFonts: requireItems(...fontNames, ICON_FONT),
    }),
    [`${APP_DIRECTORY}/Backbearing.entitlements`]: entitlementsSchema.extend({
      'com.apple.developer.usernotifications.time-sensitive': z.literal(true),
    }),
    [`${APP_DIRECTORY}/PrivacyInfo.xcprivacy`]: privacyManifestSchema,
    [`${WIDGET_DIRECTORY}/Info.plist`]: widgetInfoSchema.extend({
      UIAppFonts: requireItems(...fontNames),
    }),
    [`${WIDGET_DIRECTORY}/BackbearingWidgets.entitlements`]: entitlementsSchema,
    [`${WIDGET_DIRECTORY}/PrivacyInfo.xcprivacy`]: privacyManifestSchema,
  };
}

function validatePropertyList(text: string, schema: z.ZodType): string[] {
  try {
    const issues =
      schema.safeParse(parsePropertyList(text)).error?.issues ?? [];
    return issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  } catch (error) {
    return [`invalid syntax: ${String(error)}`];
  }
}

export function checkPropertyLists(files: ProjectFiles): string[] {
  const fontNames = findPaths(files, /\.ttf$/).map((path) => basename(path));
  return Object.entries(createSchemas(fontNames)).flatMap(([path, schema]) =>
    validatePropertyList(getText(files, path), schema).map(
      (problem) => `${path}: ${problem}`,
    ),
  );
}
