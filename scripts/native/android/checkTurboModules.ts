import { basename } from 'node:path';
import { allGenerators } from '@react-native/codegen/lib/generators/RNCodegen';
import { TypeScriptParser } from '@react-native/codegen/lib/parsers/typescript/parser';
import { findPaths, getText, type ProjectFiles } from '../projectFiles';
import { listKotlinSources, SOURCE_DIRECTORY } from './androidFiles';

const PACKAGE_PATH = `${SOURCE_DIRECTORY}/BackbearingPackage.kt`;
const APPLICATION_PATH = `${SOURCE_DIRECTORY}/MainApplication.kt`;
const KOTLIN_TYPES: Record<string, string> = {
  boolean: 'Boolean',
  double: 'Double',
};

function convertType(javaType: string): string {
  return KOTLIN_TYPES[javaType] ?? javaType;
}

/** Returns the Kotlin override of each abstract method that codegen generates from a spec. */
function generateOverrides(specPath: string, specText: string): string[] {
  const schema = new TypeScriptParser().parseString(specText, specPath);
  const [java = ''] = allGenerators
    .generateModuleJavaSpec('Specs', schema, 'specs', false)
    .values();
  return [...java.matchAll(/public abstract (\w+) (\w+)\((.*)\);/g)].map(
    ([, returnType = '', name, javaParameters = '']) => {
      const parameters = javaParameters.replace(
        /(\w+) (\w+)/g,
        (_match, type: string, parameter: string) =>
          `${parameter}: ${convertType(type)}`,
      );
      const suffix =
        returnType === 'void' ? '' : `: ${convertType(returnType)}`;
      return `override fun ${name}(${parameters})${suffix}`;
    },
  );
}

/** Removes whitespace and trailing commas, which depend on line wrapping. */
function normalizeCode(code: string): string {
  return code.replace(/\s/g, '').replaceAll(',)', ')');
}

export function checkTurboModules(files: ProjectFiles): string[] {
  const sources = new Map(listKotlinSources(files));
  const checkFragment = (path: string, fragment: string) =>
    normalizeCode(getText(sources, path)).includes(normalizeCode(fragment))
      ? []
      : [`${path}: expected "${fragment}"`];

  function checkModule(specPath: string): string[] {
    const moduleName = basename(specPath, '.ts');
    const className = `${moduleName.replace('Native', '')}Module`;
    const [path] = findPaths(sources, new RegExp(`/${className}\\.kt$`));
    if (path === undefined) {
      return [`${specPath}: ${className}.kt does not exist`];
    }
    return [
      ...checkFragment(
        PACKAGE_PATH,
        `${moduleName}Spec.NAME to ::${className}`,
      ),
      ...checkFragment(path, `: ${moduleName}Spec(`),
      ...generateOverrides(specPath, getText(files, specPath)).flatMap(
        (override) => checkFragment(path, override),
      ),
    ];
  }

  return [
    ...checkFragment(APPLICATION_PATH, 'BackbearingPackage()'),
    ...findPaths(files, /\/specs\/Native\w+\.ts$/).flatMap(checkModule),
  ];
}
