import { Platform } from 'react-native';

// Hermes lacks `Intl.PluralRules`, which i18next needs, and the time zone offsets that `@date-fns/tz` reads.
// `require` keeps the polyfills synchronous on the phone and out of the web bundle.
if (Platform.OS !== 'web') {
  /* eslint-disable @typescript-eslint/no-require-imports */
  require('@formatjs/intl-locale/polyfill-force.js');
  require('@formatjs/intl-pluralrules/polyfill-force.js');
  require('@formatjs/intl-pluralrules/locale-data/en.js');
  require('@formatjs/intl-pluralrules/locale-data/hi.js');
  require('@formatjs/intl-datetimeformat/polyfill-force.js');
  require('@formatjs/intl-datetimeformat/locale-data/en.js');
  require('@formatjs/intl-datetimeformat/add-all-tz.js');
}
