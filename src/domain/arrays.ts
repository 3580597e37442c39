/** Returns a copy of `elements` without `element` when it is present, and with it appended otherwise. */
export function toggleElement<Element>(
  elements: Element[],
  element: Element,
): Element[] {
  return elements.includes(element)
    ? elements.filter(other => other !== element)
    : [...elements, element];
}

/** On long arrays, concat is many times faster than flat and flatMap. */
export function concatArrays<Element>(arrays: Element[][]): Element[] {
  return ([] as Element[]).concat(...arrays);
}

export function splitIntoChunks<Element>(
  elements: Element[],
  chunkSize: number,
): Element[][] {
  return Array.from(
    { length: Math.ceil(elements.length / chunkSize) },
    (_, index) => elements.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
