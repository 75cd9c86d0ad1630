// Hermes lacks Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import en from './en';
import tr from './tr';

export function createTranslator(language) {
  const translator = createInstance();
  translator.init({
    lng: language,
    fallbackLng: false,
    resources: {en: {translation: en}, tr: {translation: tr}},
    initAsync: false,
    // React renders the result as text.
    interpolation: {escapeValue: false},
    saveMissing: true,
    missingKeyHandler: (languages, namespace, key) =>
      console.error(`Missing ${language} translation: ${key}`),
  });
  return translator;
}
