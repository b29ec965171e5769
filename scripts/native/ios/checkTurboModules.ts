import { basename } from 'node:path';
import { allGenerators } from '@react-native/codegen/lib/generators/RNCodegen';
import { TypeScriptParser } from '@react-native/codegen/lib/parsers/typescript/parser';
import { z } from 'zod';
import {
  findCaptures,
  findPaths,
  getText,
  type ProjectFiles,
} from '../projectFiles';
import { APP_DIRECTORY } from './iosFiles';

const packageSchema = z.object({
  codegenConfig: z.object({
    ios: z.object({ modulesProvider: z.record(z.string(), z.string()) }),
  }),
});

/** Returns the Objective-C declarations of the protocol that codegen generates from a spec. */
function generateMethodDeclarations(
  specPath: string,
  specText: string,
): string[] {
  const schema = new TypeScriptParser().parseString(specText, specPath);
  const header = allGenerators
    .generateModuleObjCpp('Specs', schema, undefined, true)
    .get('Specs.h');
  const [protocol = ''] = findCaptures(header ?? '', /@protocol (.*?)@end/gs);
  return findCaptures(protocol, /^(- \(.*?);/gms).map((declaration) =>
    declaration.replace(/\s+/g, ' '),
  );
}

function removeWhitespace(text: string): string {
  return text.replace(/\s/g, '');
}

function checkImplementation(files: ProjectFiles, specPath: string): string[] {
  const moduleName = basename(specPath, '.ts');
  const path = `${APP_DIRECTORY}/Modules/RCT${moduleName}.mm`;
  const source = files.get(path);
  if (source === undefined) {
    return [`${specPath}: ${path} does not exist`];
  }
  const code = removeWhitespace(source.replace(/\/\/[^\n]*|\/\*.*?\*\//gs, ''));
  const methods = generateMethodDeclarations(
    specPath,
    getText(files, specPath),
  );
  const expectedFragments = [
    `<${moduleName}Spec`,
    `@implementation RCT${moduleName}`,
    `moduleName { return @"${moduleName}"; }`,
    `std::make_shared<facebook::react::${moduleName}SpecJSI>`,
    ...methods.map((declaration) => `${declaration} {`),
  ];
  return expectedFragments
    .filter((fragment) => !code.includes(removeWhitespace(fragment)))
    .map((fragment) => `${path}: expected "${fragment}"`);
}

/** A missing protocol method is only a compiler warning, and crashes the app when it is called. */
export function checkTurboModules(files: ProjectFiles): string[] {
  const { modulesProvider } = packageSchema.parse(
    JSON.parse(getText(files, 'package.json')),
  ).codegenConfig.ios;
  // The spec of an Android-only module calls `TurboModuleRegistry.get` instead.
  const specPaths = findPaths(files, /\/specs\/Native\w+\.ts$/).filter((path) =>
    getText(files, path).includes('.getEnforcing<'),
  );
  const registrationProblems = specPaths
    .map((path) => basename(path, '.ts'))
    .filter((name) => modulesProvider[name] !== `RCT${name}`)
    .map(
      (name) =>
        `package.json: codegenConfig.ios.modulesProvider.${name} must be RCT${name}`,
    );
  return [
    ...registrationProblems,
    ...specPaths.flatMap((path) => checkImplementation(files, path)),
  ];
}
