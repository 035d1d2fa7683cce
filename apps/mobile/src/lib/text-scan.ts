// Looks for parts in many texts. One scan of them all, joined, is far quicker than asking each.

/** Gives, for each text, how many of the parts it holds. A part is one line, and not empty. */
export type TextScan = (parts: readonly string[]) => Uint32Array;

export function textScan(texts: readonly string[]): TextScan {
  const joined = texts.join('\n');
  let length = 0;
  const ends = texts.map(text => (length += text.length + 1));
  return parts => {
    const counts = new Uint32Array(texts.length);
    for (const part of parts) {
      let holder = 0;
      for (let at = joined.indexOf(part); at >= 0; at = joined.indexOf(part, ends[holder])) {
        while (at >= (ends[holder] ?? Infinity)) holder += 1;
        counts[holder] = (counts[holder] ?? 0) + 1;
      }
    }
    return counts;
  };
}
