import { readdirSync } from 'node:fs';
import path from 'node:path';

export type NativePlatform = 'iOS' | 'Android';

/** The names that cross the boundary between TypeScript and native code. Every list is sorted. */
export interface ModuleApi {
  moduleName: string | undefined;
  /** As `async name/parameterCount` or `name/parameterCount`. */
  functions: string[];
  constants: string[];
  /** As `event.payloadKey`. */
  eventFields: string[];
  eventNames: string[];
  /** As `Record.field`. */
  recordFields: string[];
  errorCodes: string[];
}

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules');

export function listModuleNames(): string[] {
  return readdirSync(MODULES_DIRECTORY, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);
}

export function sortUnique(names: string[]): string[] {
  return [...new Set(names)].sort();
}

/** Returns the first capture group of every match. */
export function findNames(source: string, pattern: RegExp): string[] {
  return sortUnique([...source.matchAll(pattern)].map((match) => match[1] ?? ''));
}

export function findErrorCodes(source: string): string[] {
  return findNames(source, /["'](ERR_[A-Z_]+)["']/g);
}

export function formatFunction(name: string, isAsync: boolean, parameterCount: number): string {
  return `${isAsync ? 'async ' : ''}${name}/${parameterCount}`;
}
