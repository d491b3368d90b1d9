// Looks at the brackets of JSON text that cannot, or must not yet, be given to JSON.parse.

/**
 * Calls `isWanted` with each bracket from `start` on that is outside a string. Returns the index of
 * the first bracket that it accepts, or -1.
 */
const findBracket = (text, start, isWanted) => {
  let isInString = false;
  for (let index = start; index < text.length; index += 1) {
    const character = text[index];
    if (character === '"') {
      isInString = !isInString;
    } else if (isInString) {
      if (character === "\\") index += 1;
    } else if ("[]{}".includes(character) && isWanted(character)) {
      return index;
    }
  }
  return -1;
};

/** The text of the object that opens at `start`, or "" if that object never closes. */
export const objectAt = (text, start) => {
  let depth = 0;
  const end = findBracket(text, start, (bracket) => {
    if (bracket === "{") depth += 1;
    if (bracket === "}") depth -= 1;
    return depth === 0;
  });
  return end === -1 ? "" : text.slice(start, end + 1);
};

/** How often `character` occurs in `text`. The count stops once it has passed `limit`. */
const countUpTo = (limit, character, text) => {
  let count = 0;
  let index = text.indexOf(character);
  while (index !== -1 && count <= limit) {
    count += 1;
    index = text.indexOf(character, index + 1);
  }
  return count;
};

/** Whether `text` opens more than `limit` arrays and objects. */
export const opensMoreThan = (limit, text) => {
  // This count includes the brackets inside strings, but it is quick, and any usual file passes it.
  const atMost = countUpTo(limit, "[", text) + countUpTo(limit, "{", text);
  if (atMost <= limit) return false;

  let opened = 0;
  findBracket(text, 0, (bracket) => {
    if (bracket === "[" || bracket === "{") opened += 1;
    return opened > limit;
  });
  return opened > limit;
};
