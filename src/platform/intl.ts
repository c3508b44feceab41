// Lingui needs Intl.PluralRules, which Hermes lacks; its polyfill needs Intl.Locale.
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
