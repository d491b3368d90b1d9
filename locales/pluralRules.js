// Hermes has no Intl.PluralRules, and i18next would silently use one/other for every language.
import "intl-pluralrules";
