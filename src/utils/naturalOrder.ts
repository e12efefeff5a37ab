const AFTER_ALL_TEXT = '\uffff';

/** A key that sorts as people expect: 9, 51, 51A, 151, then empty. */
export function naturalKey(text: string): string {
  if (text === '') {
    return AFTER_ALL_TEXT;
  }
  return text.toLowerCase().replace(/\d+/g, run => run.padStart(12, '0'));
}

export function compareKeys(a: string, b: string): number {
  if (a === b) {
    return 0;
  }
  return a < b ? -1 : 1;
}
