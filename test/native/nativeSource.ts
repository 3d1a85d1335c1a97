import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  findErrorCodes,
  findNames,
  formatFunction,
  MODULES_DIRECTORY,
  sortUnique,
  type ModuleApi,
  type NativePlatform,
} from './moduleApi';

const SOURCE_SETS = {
  iOS: { directory: 'ios', extension: '.swift' },
  Android: { directory: 'android/src/main', extension: '.kt' },
};

/** Captures `Async`, the name, and the closure's parameter list in Swift or in Kotlin. */
const FUNCTION_PATTERN = /\b(Async)?Function\("(\w+)"\)[^{]*\{\s*(?:\(([^)]*)\)|([\w\s:,<>?]*)->)?/g;

/** Concatenates the module's Swift or Kotlin files. */
export function readNativeSource(moduleName: string, platform: NativePlatform): string {
  const { directory, extension } = SOURCE_SETS[platform];
  const sourceDirectory = path.join(MODULES_DIRECTORY, moduleName, directory);
  return readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith(extension))
    .map((file) => readFileSync(path.join(sourceDirectory, file), 'utf8'))
    .join('\n');
}

function findFunctions(source: string): string[] {
  const sharedObjectTypes = findNames(source, /\bClass(?:<\w+>)?\("(\w+)"/g);
  // JavaScript passes neither the promise nor the shared object that owns a method.
  const implicitTypes = ['Promise', ...sharedObjectTypes];
  return [...source.matchAll(FUNCTION_PATTERN)].map(([, asyncPrefix, name = '', swiftList, kotlinList]) => {
    const parameterTypes = [...(swiftList ?? kotlinList ?? '').matchAll(/\w+: \[?(\w+)/g)];
    const passedTypes = parameterTypes.filter(([, type = '']) => !implicitTypes.includes(type));
    return formatFunction(name, asyncPrefix !== undefined, passedTypes.length);
  });
}

function findEventFields(source: string): string[] {
  return [...source.matchAll(/sendEvent\(\s*"(\w+)",([^)]*)\)/g)].flatMap(([, eventName, payload = '']) =>
    findNames(payload, /"(\w+)"(?::| to )/g).map((key) => `${eventName}.${key}`),
  );
}

function findRecordFields(source: string): string[] {
  const declarations = source.split(/^(?=(?:\w+ )*(?:class|struct) )/m);
  return declarations.flatMap((declaration) => {
    const recordName = /(?:class|struct) (\w+)/.exec(declaration)?.[1];
    return findNames(declaration, /@Field\s+va[lr] (\w+)/g).map((field) => `${recordName}.${field}`);
  });
}

/** Reads the Expo Modules declarations of Swift or Kotlin source, which have nearly the same syntax. */
export function parseNativeApi(source: string): ModuleApi {
  const code = source.replace(/\/\*[\s\S]*?\*\/|^\s*\/\/.*$/gm, '');
  return {
    moduleName: /\bName\("(\w+)"\)/.exec(code)?.[1],
    functions: sortUnique(findFunctions(code)),
    constants: findNames(code, /\bConstant\("(\w+)"\)/g),
    eventNames: findNames(/\bEvents\(([^)]*)\)/.exec(code)?.[1] ?? '', /"(\w+)"/g),
    eventFields: sortUnique(findEventFields(code)),
    recordFields: sortUnique(findRecordFields(code)),
    errorCodes: findErrorCodes(code),
  };
}
