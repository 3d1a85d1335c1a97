// Writes the data of the Open-source licenses screen. Run `npm run licenses` after a dependency changes.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { format, resolveConfig } from 'prettier';

import { NATIVE_LIBRARIES } from './nativeLibraries';

interface Manifest {
  name: string;
  license?: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

interface LicensedComponent {
  name: string;
  license: string;
  paragraphs: string[];
}

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'src/screens/settings/licenses.json');
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)(?!.*\.[cm]?[jt]s$)/i;

/** MPL-2.0 section 3.2 requires telling users where the source code is. */
const MPL_SOURCE_NOTICE = 'The unmodified source code is published in the npm package';

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Resolves as Node does: in the nearest `node_modules` at or above `directory`. */
function findPackageDirectory(name: string, directory: string): string {
  const candidate = path.join(directory, 'node_modules', name);
  if (existsSync(candidate)) return candidate;
  if (directory === PROJECT_DIRECTORY) throw new Error(`Package ${name} is not installed`);
  return findPackageDirectory(name, path.dirname(directory));
}

function listProductionDirectories(): string[] {
  const directories = new Set([PROJECT_DIRECTORY]);
  // Iterating a Set also visits the entries added meanwhile.
  for (const directory of directories) {
    for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
      directories.add(findPackageDirectory(name, directory));
    }
  }
  return [...directories].slice(1);
}

/** Unwraps the lines, so that the text reflows on a phone and equal paragraphs compare equal. */
function splitParagraphs(text: string): string[] {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .replace(/^\s*[-=*]{3,}\s*$/gm, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean);
}

function readStandardText(license: string): string {
  const textPath = path.join(__dirname, 'texts', `${license}.txt`);
  return existsSync(textPath) ? readFileSync(textPath, 'utf8') : '';
}

/** A package without a license file gets its author and the standard text of the license that it declares. */
function describePackage(directory: string): LicensedComponent {
  const { name, license = '', author } = readManifest(directory);
  const texts = readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .map((entry) => readFileSync(path.join(directory, entry.name), 'utf8'));
  if (texts.length === 0) {
    const authorName = typeof author === 'string' ? author.replace(/\s*[<(].*/, '') : author?.name;
    texts.push(`Copyright (c) ${authorName || `the authors of ${name}`}`, readStandardText(license));
  }
  if (license === 'MPL-2.0') texts.unshift(`${MPL_SOURCE_NOTICE} ${name}.`);
  return { name, license, paragraphs: texts.flatMap(splitParagraphs) };
}

async function writeLicenses(): Promise<void> {
  const nativeComponents = NATIVE_LIBRARIES.map(([name, license, notice]) => ({
    name,
    license,
    paragraphs: [notice, ...splitParagraphs(readStandardText(license))],
  }));
  // Of several versions of a package, the one nearest to the app stays.
  const packages = listProductionDirectories().map(describePackage).reverse();
  const componentsByName = new Map(
    [...packages, ...nativeComponents].map((component) => [component.name, component]),
  );
  const getSortKey = ({ name }: LicensedComponent): string => name.replace(/^@/, '');
  const components = [...componentsByName.values()].sort((first, second) =>
    getSortKey(first).localeCompare(getSortKey(second), 'en'),
  );

  const paragraphs = [...new Set(components.flatMap((component) => component.paragraphs))];
  const entries = components.map((component) => ({
    name: component.name,
    license: component.license,
    paragraphIndexes: component.paragraphs.map((paragraph) => paragraphs.indexOf(paragraph)),
  }));
  const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  writeFileSync(OUTPUT_PATH, await format(JSON.stringify({ entries, paragraphs }), options));
  console.log(`${entries.length} components, ${paragraphs.length} distinct paragraphs`);
}

void writeLicenses();
