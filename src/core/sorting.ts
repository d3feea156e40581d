/** Compares by UTF-16 code unit. `localeCompare` can stall for seconds on Hermes. */
export function compareStrings(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

const NON_ASCII_PATTERN = /[^ -~]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const NUMBER_PATTERN = /\d+/g;
const NUMBER_WIDTH = 20;

function padNumber(digits: string): string {
  return digits.padStart(NUMBER_WIDTH, "0");
}

/** Lowercases `text` and removes its accents. */
function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  // On Android, each `normalize` call goes through JNI.
  return NON_ASCII_PATTERN.test(text)
    ? lowerCaseText.normalize("NFKD").replace(COMBINING_MARK_PATTERN, "")
    : lowerCaseText;
}

/** Returns a key whose code-unit order ignores case and accents and puts 2 before 10. */
export function createNaturalSortKey(text: string): string {
  return foldText(text).replace(NUMBER_PATTERN, padNumber);
}

/** Returns a stably sorted copy of `items`. Calls `getSortKey` once per item. */
export function sortByKey<Item>(items: Item[], getSortKey: (item: Item) => string): Item[] {
  // The default sort compares strings without calling back into the interpreter. Each key
  // therefore carries the index of its item.
  const indexWidth = String(items.length).length;
  return items
    .map((item, index) => `${getSortKey(item)}\0${String(index).padStart(indexWidth, "0")}`)
    .sort()
    .map((key) => items[Number(key.slice(-indexWidth))]);
}
