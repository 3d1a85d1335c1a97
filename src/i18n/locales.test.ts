import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGE_CODES } from '@/domain/languages';

type Messages = Map<string, unknown>;

const LOCALES_DIRECTORY = path.join(__dirname, 'locales');
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function listNamespaces(language: string): string[] {
  return readdirSync(path.join(LOCALES_DIRECTORY, language))
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => path.basename(fileName, '.json'));
}

function flattenMessages(node: unknown, keyPath: string[] = []): [string, unknown][] {
  if (typeof node !== 'object' || node === null) return [[keyPath.join('.'), node]];
  return Object.entries(node).flatMap(([key, child]) => flattenMessages(child, [...keyPath, key]));
}

function readMessages(language: string, namespace: string): Messages {
  const json = readFileSync(path.join(LOCALES_DIRECTORY, language, `${namespace}.json`), 'utf8');
  return new Map(flattenMessages(JSON.parse(json)));
}

/** Returns the English keys, with each plural key expanded to the cardinal categories of `language`. */
function getExpectedKeys(englishMessages: Messages, language: string): string[] {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = [...englishMessages.keys()].flatMap((key) =>
    PLURAL_SUFFIX_PATTERN.test(key)
      ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`))
      : [key],
  );
  return [...new Set(keys)];
}

/** Returns the distinct placeholders of `message` with their formats, sorted and without whitespace. */
function listPlaceholders(message: unknown): string[] {
  const placeholders = String(message).match(/{{.*?}}/g) ?? [];
  return [...new Set(placeholders.map((placeholder) => placeholder.replace(/\s/g, '')))].sort();
}

/** A plural form is compared with the English `_other` form. A `_one` form may omit the count. */
function findPlaceholderMismatches(messages: Messages, englishMessages: Messages): string[] {
  return [...messages].flatMap(([key, message]) => {
    const englishMessage = englishMessages.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other'));
    if (englishMessage === undefined) return [];

    const actual = listPlaceholders(message).join(' ');
    const expected = listPlaceholders(englishMessage);
    const expectedWithoutCount = expected.filter((placeholder) => !/^{{count[,}]/.test(placeholder));
    const isMatch =
      actual === expected.join(' ') || (key.endsWith('_one') && actual === expectedWithoutCount.join(' '));
    return isMatch ? [] : [`${key}: expected [${expected.join(' ')}], found [${actual}]`];
  });
}

describe('locales', () => {
  const namespaces = [...new Set(LANGUAGE_CODES.flatMap(listNamespaces))];
  const cases = LANGUAGE_CODES.flatMap((language) =>
    namespaces.map((namespace) => [language, namespace] as const),
  );

  it('has one directory for each language code', () => {
    const directories = readdirSync(LOCALES_DIRECTORY, { withFileTypes: true }).filter((entry) =>
      entry.isDirectory(),
    );

    expect(directories.map(({ name }) => name).sort()).toEqual([...LANGUAGE_CODES].sort());
  });

  it.each(cases)(
    '%s/%s has the English keys and placeholders, its plural forms and no empty string',
    (language, namespace) => {
      const englishMessages = readMessages('en', namespace);
      const messages = readMessages(language, namespace);
      const expectedKeys = getExpectedKeys(englishMessages, language);
      const keys = [...messages.keys()];

      expect({
        missingKeys: expectedKeys.filter((key) => !messages.has(key)),
        excessKeys: keys.filter((key) => !expectedKeys.includes(key)),
        emptyKeys: [...messages]
          .filter(([, message]) => typeof message !== 'string' || !message.trim())
          .map(([key]) => key),
        placeholderMismatches: findPlaceholderMismatches(messages, englishMessages),
      }).toEqual({ missingKeys: [], excessKeys: [], emptyKeys: [], placeholderMismatches: [] });
    },
  );
});
