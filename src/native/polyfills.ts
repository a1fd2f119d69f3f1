// Hermes has neither Intl.PluralRules, which i18next needs, nor crypto.getRandomValues, which nanoid needs.
import 'intl-pluralrules';
import 'react-native-get-random-values';
