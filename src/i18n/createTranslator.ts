// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { LanguageCode } from '@/domain/languages';

import { namespaces as de } from './locales/de/namespaces';
import { namespaces as en } from './locales/en/namespaces';
import { namespaces as es } from './locales/es/namespaces';
import { namespaces as fr } from './locales/fr/namespaces';
import { namespaces as it } from './locales/it/namespaces';
import { namespaces as ja } from './locales/ja/namespaces';
import { namespaces as ko } from './locales/ko/namespaces';
import { namespaces as ptBR } from './locales/pt-BR/namespaces';
import { namespaces as zhHans } from './locales/zh-Hans/namespaces';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export function createTranslator(language: LanguageCode): i18n {
  const translator = createInstance();
  void translator.init({
    resources: { en, es, fr, de, it, 'pt-BR': ptBR, ja, ko, 'zh-Hans': zhHans },
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React Native renders text, never markup.
    interpolation: { escapeValue: false },
  });
  return translator;
}
