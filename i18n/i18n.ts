import i18next from 'i18next';

import en from './strings/en.json';

const englishResources = {translation: en};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof englishResources;
  }
}

i18next.init({
  lng: 'en',
  resources: {en: englishResources},
  // React renders interpolated values as text, so HTML escaping would show as entities.
  interpolation: {escapeValue: false},
});

export const i18n = i18next;
