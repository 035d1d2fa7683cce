// Finds terms by what was typed: those that hold it, or those that are spelt much like it.
import Fuse from 'fuse.js';
import { textScan } from './text-scan';

/** Both take a query in lower case, with single spaces, and give the best match first. */
export interface TermIndex<Term> {
  /** The terms that hold every word: the exact one, those that start so, then the rest. */
  holding: (query: string) => Term[];
  speltLike: (query: string) => Term[];
}

/** Fuse is too slow on a phone for every term, so it ranks only this many likely ones. */
const MOST_FUZZY_CANDIDATES = 40;
/** Fuse takes longer patterns in several passes. */
const LONGEST_FUZZY_QUERY = 32;
const FUZZY = { threshold: 0.34, ignoreLocation: true };

/** A term's text is in lower case. */
export function termIndex<Term extends { text: string }>(terms: readonly Term[]): TermIndex<Term> {
  const scan = textScan(terms.map(({ text }) => text));

  /** The terms with another count, which may be thousands, are not visited. */
  function counting(count: number, counts: Uint32Array): Term[] {
    const found: Term[] = [];
    for (let at = counts.indexOf(count); at >= 0; at = counts.indexOf(count, at + 1)) {
      found.push(terms[at] as Term);
    }
    return found;
  }

  /** By how many of its pairs of letters they share, at least a third, and then shortest first. */
  function likeliestFor(query: string): Term[] {
    const pairs = [...query].slice(1).map((letter, index) => query[index] + letter);
    const counts = scan(pairs);
    const likeliest: Term[] = [];
    for (let shared = pairs.length; shared * 3 >= pairs.length; shared--) {
      const sharers = counting(shared, counts).sort((a, b) => a.text.length - b.text.length);
      likeliest.push(...sharers.slice(0, MOST_FUZZY_CANDIDATES - likeliest.length));
      if (likeliest.length === MOST_FUZZY_CANDIDATES) break;
    }
    return likeliest;
  }

  return {
    holding(query) {
      const [firstWord = query, ...others] = query.split(' ');
      const matches = counting(1, scan([firstWord])).filter(({ text }) =>
        others.every(word => text.includes(word))
      );
      return [
        ...matches.filter(({ text }) => text === query),
        ...matches.filter(({ text }) => text !== query && text.startsWith(query)),
        ...matches.filter(({ text }) => !text.startsWith(query)),
      ];
    },

    speltLike(typed) {
      const query = typed.slice(0, LONGEST_FUZZY_QUERY);
      const likeliest = likeliestFor(query);
      const texts = likeliest.map(({ text }) => text);
      return new Fuse(texts, FUZZY)
        .search(query)
        .flatMap(({ refIndex }) => likeliest[refIndex] ?? []);
    },
  };
}
