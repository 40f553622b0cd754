// Removes what Hermes lacks from this test file's globals. Lint cannot check the bundled libraries.
const INTL_PROPERTIES = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!INTL_PROPERTIES.includes(name)) delete Intl[name];
}
delete Intl.DateTimeFormat.prototype.formatRange;
delete Intl.NumberFormat.prototype.formatToParts;
delete Array.prototype.toSorted;
delete Array.fromAsync;
delete Object.groupBy;
delete Map.groupBy;
delete globalThis.crypto;
