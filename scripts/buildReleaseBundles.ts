// Runs the steps of a release build that need no platform SDK: codegen, Metro and hermesc.
import { buildBundle, runReactNativeCommand } from './bundles/buildBundle';
import { checkBundle } from './bundles/checkBundle';

runReactNativeCommand('codegen', {
  platform: 'all',
  outputPath: 'build/codegen',
});
for (const platform of ['android', 'ios']) {
  const bundle = buildBundle(platform);
  checkBundle(bundle, process.cwd());
  console.log(
    `${platform}: ${(bundle.bytecodeBytes / 1e6).toFixed(2)} MB of bytecode, ${bundle.sourcePaths.length} modules`,
  );
}
