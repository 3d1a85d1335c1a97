import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

import {
  findErrorCodes,
  formatFunction,
  MODULES_DIRECTORY,
  sortUnique,
  type ModuleApi,
  type NativePlatform,
} from './moduleApi';

/** Concatenates the TypeScript files at the top level of the module. */
export function readBindingSource(moduleName: string): string {
  const directory = path.join(MODULES_DIRECTORY, moduleName);
  return readdirSync(directory)
    .filter((file) => file.endsWith('.ts'))
    .map((file) => readFileSync(path.join(directory, file), 'utf8'))
    .join('\n');
}

/** A member whose doc comment starts with "iOS only" or "Android only" exists on that platform alone. */
function isAvailable(member: ts.TypeElement, platform: NativePlatform): boolean {
  const onlyPlatform = /\/\*\*[\s*]*(iOS|Android) only/.exec(member.getFullText())?.[1];
  return onlyPlatform === undefined || onlyPlatform === platform;
}

function getPropertyNames(members: readonly ts.TypeElement[]): string[] {
  return members.filter(ts.isPropertySignature).map((property) => property.name.getText());
}

function getLiteralMembers(type: ts.TypeNode | undefined): readonly ts.TypeElement[] {
  return type && ts.isTypeLiteralNode(type) ? type.members : [];
}

function formatMethod(method: ts.MethodSignature): string {
  const isAsync = method.type?.getText().startsWith('Promise<') ?? false;
  return formatFunction(method.name.getText(), isAsync, method.parameters.length);
}

/**
 * Reads what a binding expects of `platform`. An interface with methods is the module or a shared
 * object. Any other is a record, unless it is only the base of one. `…Events` maps the events.
 */
export function parseBindingApi(source: string, platform: NativePlatform): ModuleApi {
  const { statements } = ts.createSourceFile('binding.ts', source, ts.ScriptTarget.Latest, true);
  const interfaces = statements.filter(ts.isInterfaceDeclaration);

  function getBases(declaration: ts.InterfaceDeclaration): ts.InterfaceDeclaration[] {
    const baseNames = declaration.heritageClauses?.[0]?.types.map((type) => type.getText()) ?? [];
    return interfaces.filter(({ name }) => baseNames.includes(name.text));
  }

  function getMembers(declaration: ts.InterfaceDeclaration): ts.TypeElement[] {
    const ownMembers = declaration.members.filter((member) => isAvailable(member, platform));
    return [...getBases(declaration).flatMap(getMembers), ...ownMembers];
  }

  const [, moduleType, moduleName] = /requireNativeModule<(\w+)>\(\s*'(\w+)'/.exec(source) ?? [];
  const bases = interfaces.flatMap(getBases);
  const records = interfaces.filter(
    (declaration) => !declaration.members.some(ts.isMethodSignature) && !bases.includes(declaration),
  );
  const events = statements
    .filter(ts.isTypeAliasDeclaration)
    .filter(({ name }) => name.text.endsWith('Events'))
    .flatMap(({ type }) => getLiteralMembers(type))
    .filter(ts.isMethodSignature);

  return {
    moduleName,
    functions: sortUnique(interfaces.flatMap(getMembers).filter(ts.isMethodSignature).map(formatMethod)),
    constants: sortUnique(
      getPropertyNames(interfaces.filter(({ name }) => name.text === moduleType).flatMap(getMembers)),
    ),
    eventNames: sortUnique(events.map(({ name }) => name.getText())),
    eventFields: sortUnique(
      events.flatMap(({ name, parameters }) =>
        getPropertyNames(getLiteralMembers(parameters[0]?.type)).map((key) => `${name.getText()}.${key}`),
      ),
    ),
    recordFields: sortUnique(
      records.flatMap((record) =>
        getPropertyNames(getMembers(record)).map((field) => `${record.name.text}.${field}`),
      ),
    ),
    errorCodes: findErrorCodes(source),
  };
}
