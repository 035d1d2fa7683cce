// Finds containers by chemical name or CAS number. A campus has far fewer of those than containers.
import { normaliseCas, type Container } from '@campus-safety/domain';
import Fuse from 'fuse.js';
import { compareText, naturalKey, sortedBy } from './natural-order';
import { textScan, type TextScan } from './text-scan';

/** A distinct name, in lower case, or CAS number, and the containers that bear it. */
interface Term {
  text: string;
  containers: Container[];
}

interface Index {
  terms: readonly Term[];
  scan: TextScan;
}

export interface Found {
  containers: readonly Container[];
  /** Nothing matched as typed, and these are spelt much the same. */
  isApproximate: boolean;
}

/** Fuse is too slow on a phone for every name, so it ranks only this many likely ones. */
const MOST_FUZZY_CANDIDATES = 40;
/** Fuse takes longer patterns in several passes. */
const LONGEST_FUZZY_QUERY = 32;
const FUZZY = { threshold: 0.34, ignoreLocation: true };

function termsOf(
  containers: readonly Container[],
  textOf: (of: Container) => string | null
): Term[] {
  const terms = new Map<string, Term>();
  for (const container of containers) {
    const text = textOf(container);
    if (text === null) continue;
    const term = terms.get(text);
    if (term) term.containers.push(container);
    else terms.set(text, { text: text.toLowerCase(), containers: [container] });
  }
  return [...terms.values()];
}

const indexOf = (terms: readonly Term[]): Index => ({
  terms,
  scan: textScan(terms.map(({ text }) => text)),
});

function containersOf(terms: readonly Term[]): Container[] {
  const containers: Container[] = [];
  for (const term of terms) for (const container of term.containers) containers.push(container);
  return containers;
}

/** The terms that hold every word: the exact one, those that start with the query, then the rest. */
function plainMatches({ terms, scan }: Index, query: string): Term[] {
  const [firstWord = query, ...others] = query.split(' ');
  const counts = scan([firstWord]);
  const matches = terms.filter(
    ({ text }, position) => counts[position] === 1 && others.every(word => text.includes(word))
  );
  return [
    ...matches.filter(({ text }) => text === query),
    ...matches.filter(({ text }) => text !== query && text.startsWith(query)),
    ...matches.filter(({ text }) => !text.startsWith(query)),
  ];
}

function fuzzyMatches({ terms, scan }: Index, typed: string): Term[] {
  const query = typed.slice(0, LONGEST_FUZZY_QUERY);
  const pairs = [...query].slice(1).map((letter, index) => query[index] + letter);
  const counts = scan(pairs);
  const candidates: { term: Term; shared: number }[] = [];
  terms.forEach((term, position) => {
    const shared = counts[position] ?? 0;
    if (shared * 3 >= pairs.length) candidates.push({ term, shared });
  });
  const likeliest = candidates
    .sort((a, b) => b.shared - a.shared || a.term.text.length - b.term.text.length)
    .slice(0, MOST_FUZZY_CANDIDATES)
    .map(({ term }) => term);
  const fuse = new Fuse(
    likeliest.map(({ text }) => text),
    FUZZY
  );
  return fuse.search(query).flatMap(({ refIndex }) => likeliest[refIndex] ?? []);
}

/** The query as all or part of a CAS number, or null. Bare digits are given their dashes. */
function asCas(query: string): string | null {
  const cas = normaliseCas(query).replace(/^(\d{2,7})(\d{2})(\d)$/, '$1-$2-$3');
  return /^\d[\d-]*$/.test(cas) ? cas : null;
}

const NEVER_EXPIRES = '9999';

const soonestExpiry = (a: Container, b: Container): number =>
  compareText(a.expiry_date ?? NEVER_EXPIRES, b.expiry_date ?? NEVER_EXPIRES) ||
  compareText(a.id, b.id);

/** Indexes the containers once. A blank query gives them all, by name and then by expiry. */
export function containerSearch(containers: readonly Container[]): (typed: string) => Found {
  const names = sortedBy(
    termsOf(containers, container => container.chemical_name),
    term => naturalKey(term.text)
  );
  for (const name of names) name.containers.sort(soonestExpiry);
  const all = containersOf(names);
  const nameIndex = indexOf(names);
  const casIndex = indexOf(termsOf(all, container => container.cas));

  return typed => {
    const query = typed.trim().toLowerCase().replace(/\s+/g, ' ');
    if (query === '') return { containers: all, isApproximate: false };
    const cas = asCas(query);
    const byCas = cas === null ? [] : containersOf(plainMatches(casIndex, cas));
    const byName = containersOf(plainMatches(nameIndex, query));
    const plain = byCas.length > 0 ? [...new Set([...byCas, ...byName])] : byName;
    if (plain.length > 0) return { containers: plain, isApproximate: false };
    const close = cas === null ? fuzzyMatches(nameIndex, query) : fuzzyMatches(casIndex, cas);
    return { containers: containersOf(close), isApproximate: true };
  };
}
