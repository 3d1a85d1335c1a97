/** 50 code points of at most 4 bytes leave room for a suffix within the 255-byte limit of file systems. */
const MAX_BASE_NAME_LENGTH = 50;
const FALLBACK_BASE_NAME = 'pixtuck';
const RESERVED_CHARACTERS = /[\u0000-\u001f\u007f\u202a-\u202e/\\:*?"<>|%#]/g;

/** Returns the input's name without its extension, safe for any file system, with `-suffix` appended. */
export function createOutputBaseName(inputName: string, suffix?: string): string {
  const safeName = inputName
    .normalize('NFC')
    .replace(/\.[a-z][a-z0-9]{1,3}$/i, '')
    .replace(RESERVED_CHARACTERS, '_')
    .replace(/^[.\s]+|[.\s]+$/g, '');
  const baseName = [...safeName].slice(0, MAX_BASE_NAME_LENGTH).join('') || FALLBACK_BASE_NAME;
  return suffix ? `${baseName}-${suffix}` : baseName;
}

/** Returns `baseName.extension`, numbered if needed to differ from `usedNames` on a case-insensitive file system. */
export function createUniqueFileName(
  baseName: string,
  extension: string,
  usedNames: readonly string[],
): string {
  const lowerCaseNames = new Set(usedNames.map((name) => name.toLowerCase()));
  let fileName = `${baseName}.${extension}`;
  for (let copyNumber = 2; lowerCaseNames.has(fileName.toLowerCase()); copyNumber++) {
    fileName = `${baseName}-${copyNumber}.${extension}`;
  }
  return fileName;
}
