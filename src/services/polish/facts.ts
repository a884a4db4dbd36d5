import { findFacts, type Fact } from './findFacts';

const isIn = (facts: Fact[]) => (fact: Fact) => facts.some(({ name }) => name === fact.name);

const onlyIn = (facts: Fact[], others: Fact[]) => facts.filter((fact) => !isIn(others)(fact));

/** Whether `whole` has all of `part` in the same order, however often it repeats some in between. */
const keepsOrder = (part: Fact[], whole: Fact[]) =>
  whole.reduce((found, { name }) => found + Number(name === part[found]?.name), 0) === part.length;

/** Two prices that have swapped items look like two sentences that have swapped places, so both are listed. */
function reordered(before: Fact[], after: Fact[]) {
  return [...new Set(before.map(({ kind }) => kind))].flatMap((kind) => {
    const was = before.filter((fact) => fact.kind === kind).filter(isIn(after));
    const now = after.filter(isIn(was));
    if (keepsOrder(was, now) || keepsOrder(now, was)) return [];
    return now.filter(({ name }, place) => name !== was[place]?.name);
  });
}

const asWritten = (facts: Fact[]) => [...new Map(facts.map(({ name, written }) => [name, written])).values()];

/** The numbers, amounts, dates and model codes that only one text has, or that stand in another order. */
export function differingFacts(draft: string, result: string) {
  const before = findFacts(draft);
  const after = findFacts(result);
  return {
    dropped: asWritten(onlyIn(before, after)),
    added: asWritten(onlyIn(after, before)),
    reordered: asWritten(reordered(before, after)),
  };
}
