// Finds containers by chemical name or CAS number. A campus has far fewer of those than containers.
import { normaliseCas, type Container } from '@campus-safety/domain';
import { compareText, naturalKey, sortedBy } from './natural-order';
import { termIndex } from './term-index';

/** A distinct name, in lower case, or CAS number, and the containers that bear it. */
interface Term {
  text: string;
  containers: Container[];
}

export interface Found {
  containers: readonly Container[];
  /** Nothing matched as typed, and these are the closest spellings. */
  isApproximate: boolean;
}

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

function containersOf(terms: readonly Term[]): Container[] {
  const containers: Container[] = [];
  for (const term of terms) for (const container of term.containers) containers.push(container);
  return containers;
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
  const nameIndex = termIndex(names);
  const casIndex = termIndex(termsOf(all, container => container.cas));

  return typed => {
    const query = typed.trim().toLowerCase().replace(/\s+/g, ' ');
    if (query === '') return { containers: all, isApproximate: false };
    const cas = asCas(query);
    const byCas = cas === null ? [] : containersOf(casIndex.holding(cas));
    const byName = containersOf(nameIndex.holding(query));
    const plain = byCas.length > 0 ? [...new Set([...byCas, ...byName])] : byName;
    if (plain.length > 0) return { containers: plain, isApproximate: false };
    const close = cas === null ? nameIndex.speltLike(query) : casIndex.speltLike(cas);
    return { containers: containersOf(close), isApproximate: true };
  };
}
