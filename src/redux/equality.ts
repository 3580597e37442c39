/** Returns a useSelector equality function for arrays whose elements are rebuilt on each call. */
export function createArrayEquality<Element>(
  areElementsEqual: (first: Element, second: Element) => boolean,
): (first: Element[], second: Element[]) => boolean {
  return (first, second) =>
    first.length === second.length &&
    first.every((element, index) =>
      areElementsEqual(element, second[index] as Element),
    );
}
