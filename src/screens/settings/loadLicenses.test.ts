import { dependencies } from '../../../package.json';
import { loadLicenses } from './loadLicenses';

describe('loadLicenses', () => {
  it('lists every direct dependency; `npm run licenses` adds a new one', async () => {
    const names = (await loadLicenses()).map(({ name }) => name);

    expect(Object.keys(dependencies).filter((name) => !names.includes(name))).toEqual([]);
  });

  it('has a license name and a text for every entry', async () => {
    const entries = await loadLicenses();

    expect(entries.filter(({ license, paragraphs }) => !license || paragraphs.length === 0)).toEqual([]);
  });

  it.each([
    ['exifreader', 'Mozilla Public License'],
    ['@expo-google-fonts/inter', 'SIL Open Font License'],
    ['pako', 'Permission is hereby granted'],
    ['Skia', 'Redistribution and use'],
  ])('gives %s a text with "%s"', async (name, expectedText) => {
    const entry = (await loadLicenses()).find((candidate) => candidate.name === name);

    expect(entry?.paragraphs.join(' ')).toContain(expectedText);
  });
});
