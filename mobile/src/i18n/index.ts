// Hermes has no Intl.PluralRules, which i18next needs to select a plural form.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { addDefaultPluralForms } from './plurals';
import { ptBR } from './pt-BR';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof ptBR;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'pt-BR',
  fallbackLng: 'pt-BR',
  defaultNS: 'common',
  resources: { 'pt-BR': addDefaultPluralForms(ptBR) },
  // Synchronous, so that validation schemas can translate while their module loads.
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});

/** Translates outside components. Keys carry their namespace: `t('courts:title')`. */
export const t = i18n.t;
