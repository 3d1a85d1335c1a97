/** In the order that Settings lists them. */
export const LANGUAGE_CODES = ['en', 'es', 'fr', 'de', 'it', 'pt-BR', 'ja', 'ko', 'zh-Hans'] as const;

export type LanguageCode = (typeof LANGUAGE_CODES)[number];

export const LANGUAGE_ENDONYMS: Record<LanguageCode, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  'pt-BR': 'Português (Brasil)',
  ja: '日本語',
  ko: '한국어',
  'zh-Hans': '简体中文',
};

function getPrimarySubtag(languageTag: string): string | undefined {
  return languageTag.toLowerCase().split(/[-_]/)[0];
}

/** Returns the first of the user's BCP 47 `languageTags` that the app has, or English. */
export function matchLanguage(languageTags: readonly string[]): LanguageCode {
  for (const tag of languageTags) {
    const match = LANGUAGE_CODES.find((code) => getPrimarySubtag(code) === getPrimarySubtag(tag));
    if (match) return match;
  }
  return 'en';
}
