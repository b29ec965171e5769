// Checks the Android and iOS projects without their SDKs. It compiles nothing.
import { checkAndroidProject } from './native/android/checkAndroidProject';
import { checkKotlinSyntax } from './native/android/checkKotlinSyntax';
import { checkLibraries } from './native/android/checkLibraries';
import { checkPatches } from './native/checkPatches';
import { checkIosProject } from './native/ios/checkIosProject';
import { checkSwiftSyntax } from './native/ios/checkSwiftSyntax';

function reportProblems(checkName: string, problems: string[]): void {
  console.log(`${problems.length === 0 ? 'Passed' : 'Failed'}: ${checkName}`);
  for (const problem of problems) {
    console.error(`  ${problem}`);
    process.exitCode = 1;
  }
}

function runToolCheck(
  checkName: string,
  variableName: string,
  check: (tool: string) => string[],
): void {
  const tool = process.env[variableName];
  if (tool) {
    reportProblems(checkName, check(tool));
  } else {
    console.log(`Skipped: ${checkName}, because ${variableName} is not set`);
  }
}

reportProblems('patches', checkPatches());
reportProblems('Android libraries', checkLibraries());
reportProblems('Android project', checkAndroidProject());
reportProblems('iOS project', checkIosProject());
runToolCheck('Kotlin syntax', 'KTLINT_COMMAND', checkKotlinSyntax);
runToolCheck('Swift syntax', 'SWIFT_PARSER_DIRECTORY', checkSwiftSyntax);
