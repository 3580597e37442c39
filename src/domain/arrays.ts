/** Returns a copy of `elements` without `element` when it is present, and with it appended otherwise. */
export function toggleElement<Element>(
  elements: Element[],
  element: Element,
): Element[] {
  return elements.includes(element)
    ? elements.filter(other => other !== element)
    : [...elements, element];
}
