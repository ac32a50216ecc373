/** Deletes the parts of `Intl` that a phone lacks. Self-contained, so that it can run in a page. */
export function removeIntlBeyondHermes() {
  for (const name of [
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
  ]) {
    delete Intl[name];
  }
}
