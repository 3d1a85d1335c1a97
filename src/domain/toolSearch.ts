interface SearchableEntry {
  name: string;
  /** Comma-separated synonyms. */
  keywords: string;
}

const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
const CJK_RANGES = '\\u1100-\\u11ff\\u3040-\\u30ff\\u3400-\\u9fff';
const CJK_PATTERN = new RegExp(`[${CJK_RANGES}]`);
/** A term is a run of CJK characters or a run of other characters, so "heic转jpg" has three. */
const TERM_PATTERN = new RegExp(`[${CJK_RANGES}]+|[^ ${CJK_RANGES}]+`, 'g');
/** The word for "to" in each language, as in "TIFF to JPG". */
const CONNECTOR_TERMS = new Set(['to', 'a', 'en', 'zu', 'in', 'para', 'em', 'を', '转']);

/** Hangul stays decomposed into jamo, so a syllable that is still being composed matches as a prefix. */
function splitTerms(text: string): string[] {
  const normalizedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ァ-ヶ]/g, (katakana) =>
      String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    )
    .replace(/ß/g, 'ss')
    .replace(/\bwi-f/g, 'wif')
    .replace(/\bjpeg?/g, 'jpg')
    .replace(/[\s,.:;!?'’"()/>→、。・-]+/g, ' ');
  return normalizedText.match(TERM_PATTERN) ?? [];
}

/** Keeps a leading connector, which may be the prefix of a word that is still being typed. */
function removeConnectors(terms: readonly string[]): string[] {
  return terms.filter((term, index) => index === 0 || !CONNECTOR_TERMS.has(term));
}

/** CJK text has no reliable word boundaries, so a CJK `queryTerm` matches a substring and any other a prefix. */
function hasTerm(terms: readonly string[], queryTerm: string): boolean {
  return CJK_PATTERN.test(queryTerm)
    ? terms.join('').includes(queryTerm)
    : terms.some((term) => term.startsWith(queryTerm));
}

/** Splits a CJK `queryTerm` typed without spaces ("写真圧縮") into two parts that `terms` both contains. */
function splitCompound(terms: readonly string[], queryTerm: string): string[] {
  if (!CJK_PATTERN.test(queryTerm) || hasTerm(terms, queryTerm)) return [queryTerm];
  const characters = [...queryTerm.normalize('NFC')];
  for (let index = 2; index <= characters.length - 2; index++) {
    const parts = [characters.slice(0, index), characters.slice(index)].map((part) =>
      part.join('').normalize('NFD'),
    );
    if (parts.every((part) => hasTerm(terms, part))) return parts;
  }
  return [queryTerm];
}

/** Returns 0 when a query term is missing from `entry`; otherwise a higher score is a better match. */
function scoreEntry(entry: SearchableEntry, queryTerms: readonly string[]): number {
  const nameTerms = removeConnectors(splitTerms(entry.name));
  const keywordPhrases = entry.keywords.split(',').map(splitTerms);
  const allTerms = [...nameTerms, ...keywordPhrases.flat()];
  const requiredTerms = queryTerms.flatMap((term) => splitCompound(allTerms, term));
  if (!requiredTerms.every((term) => hasTerm(allTerms, term))) return 0;

  const name = nameTerms.join('');
  const query = queryTerms.join('');
  const nameMatchRatio =
    requiredTerms.filter((term) => hasTerm(nameTerms, term)).length / requiredTerms.length;
  if (name === query) return 5;
  if (name.startsWith(query)) return 4;
  if (nameMatchRatio === 1) return 3;
  if (keywordPhrases.some((phrase) => removeConnectors(phrase).join('') === query)) return 2;
  return 1 + nameMatchRatio;
}

/** Returns the entries that match every term of `query`, best first. A blank `query` returns all entries. */
export function searchTools<Entry extends SearchableEntry>(
  entries: readonly Entry[],
  query: string,
): Entry[] {
  const queryTerms = removeConnectors(splitTerms(query));
  if (queryTerms.length === 0) return [...entries];

  return entries
    .map((entry, index) => ({ entry, index, score: scoreEntry(entry, queryTerms) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score || first.index - second.index)
    .map(({ entry }) => entry);
}
