import { readAndroidFiles } from './androidFiles';
import { checkAndroidProject } from './checkAndroidProject';

function replaceText(pathSuffix, text, replacement) {
  const files = readAndroidFiles();
  const path = [...files.keys()].find((key) => key.endsWith(`/${pathSuffix}`));
  return files.set(path, files.get(path).replace(text, replacement));
}

it('finds no problem in the Android project', () => {
  expect(checkAndroidProject()).toEqual([]);
});

it.each`
  fault                            | path                         | text                    | replacement        | expected
  ${'malformed XML'}               | ${'styles.xml'}              | ${'</style>'}           | ${''}              | ${'invalid XML'}
  ${'an unescaped apostrophe'}     | ${'strings.xml'}             | ${'you are'}            | ${"you're"}        | ${'apostrophe'}
  ${'an unknown XML reference'}    | ${'widget_position.xml'}     | ${'@drawable/ic_'}      | ${'@drawable/'}    | ${'drawable/position is not'}
  ${'an unknown Kotlin reference'} | ${'PositionWidget.kt'}       | ${'R.id.widget_'}       | ${'R.id.'}         | ${'id/title is not'}
  ${'a colour outside the theme'}  | ${'values-night/colors.xml'} | ${'#FFA769'}            | ${'#000000'}       | ${'must be #FFA769'}
  ${'an unimplemented method'}     | ${'NativeTorch.ts'}          | ${'isAvailable'}        | ${'isLit'}         | ${'fun isLit(promise: Promise)'}
  ${'a wrong parameter type'}      | ${'TorchModule.kt'}          | ${': Boolean,'}         | ${': Int,'}        | ${'isEnabled: Boolean'}
  ${'a wrong return type'}         | ${'DisplayModule.kt'}        | ${': Double'}           | ${': Int'}         | ${'getRotationDeg(): Double'}
  ${'a method in a comment'}       | ${'TorchModule.kt'}          | ${'override'}           | ${'// override'}   | ${'fun isAvailable'}
  ${'an unregistered module'}      | ${'BackbearingPackage.kt'}   | ${'::TorchModule'}      | ${'::AlarmModule'} | ${'::TorchModule'}
  ${'an unregistered package'}     | ${'MainApplication.kt'}      | ${'BackbearingPackage'} | ${'listOf'}        | ${'BackbearingPackage()'}
  ${'an undeclared receiver'}      | ${'AndroidManifest.xml'}     | ${'SosWidget'}          | ${'CheckInWidget'} | ${'not in the manifest'}
  ${'an unknown link'}             | ${'SosWidget.kt'}            | ${'://sos'}             | ${'://signal'}     | ${'not in DEEP_LINKS'}
  ${'a renamed snapshot key'}      | ${'WidgetSnapshot.ts'}       | ${'fixTimeMs'}          | ${'timeMs'}        | ${'fixTimeMs is not a key'}
`('reports $fault', ({ path, text, replacement, expected }) => {
  const files = replaceText(path, text, replacement);

  expect(checkAndroidProject(files)).toEqual([
    expect.stringContaining(expected),
  ]);
});

it.each(['TorchModule.kt', 'BootReceiver.kt', 'ic_notification'])(
  'reports a missing %s',
  (name) => {
    const files = new Map(
      [...readAndroidFiles()].filter(([path]) => !path.includes(name)),
    );

    expect(checkAndroidProject(files)).toEqual([expect.stringContaining(name)]);
  },
);
