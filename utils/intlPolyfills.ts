// Hermes has no Intl.PluralRules, which i18next needs, and no "longOffset" time zone names, which
// @date-fns/tz needs. The order is the one that FormatJS requires.
import "@formatjs/intl-getcanonicallocales/polyfill.js";
import "@formatjs/intl-locale/polyfill.js";
import "@formatjs/intl-pluralrules/polyfill.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-pluralrules/locale-data/ro.js";
import "@formatjs/intl-numberformat/polyfill.js";
import "@formatjs/intl-numberformat/locale-data/en.js";
import "@formatjs/intl-numberformat/locale-data/ro.js";
import "@formatjs/intl-datetimeformat/polyfill.js";
// @date-fns/tz reads offsets in "en-US", and date-fns has its own locales for displayed dates.
import "@formatjs/intl-datetimeformat/locale-data/en.js";
import "@formatjs/intl-datetimeformat/add-all-tz.js";
