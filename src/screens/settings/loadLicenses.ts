export interface LicenseEntry {
  name: string;
  license: string;
  paragraphs: string[];
}

/** The data is evaluated on first use. `npm run licenses` generates it, and stores each distinct paragraph once. */
export async function loadLicenses(): Promise<LicenseEntry[]> {
  const { entries, paragraphs } = (await import('./licenses.json')).default;
  return entries.map(({ name, license, paragraphIndexes }) => ({
    name,
    license,
    paragraphs: paragraphIndexes.flatMap((index) => paragraphs[index] ?? []),
  }));
}
