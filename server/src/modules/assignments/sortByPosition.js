const nameCollator = new Intl.Collator('en');

/**
 * Returns `people` in the order of the opportunity's `positions`, then by name. Other positions
 * follow by code, and people without a position come last.
 */
export function sortByPosition(people, { positions }, getName) {
  const codes = positions.map(({ code }) => code);
  const getPositionIndex = ({ positionCode }) => {
    if (!positionCode) return codes.length + 1;
    return codes.includes(positionCode) ? codes.indexOf(positionCode) : codes.length;
  };
  return people.toSorted(
    (first, second) =>
      getPositionIndex(first) - getPositionIndex(second) ||
      nameCollator.compare(first.positionCode, second.positionCode) ||
      nameCollator.compare(getName(first), getName(second)),
  );
}
