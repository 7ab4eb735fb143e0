/** Controls that are smaller than a thumb, and text that runs off the side of the display. */
export function layoutFaults() {
  const inFront = (selector: string) =>
    [...document.querySelectorAll(selector)].filter(
      (node) => node.checkVisibility() && !node.closest('[aria-hidden="true"]'),
    );
  const scrollsSideways = (node: Element | null): boolean =>
    Boolean(
      node && (getComputedStyle(node).overflowX === "auto" || scrollsSideways(node.parentElement)),
    );
  const small = inFront(
    "input, textarea, [role=button], [role=radio], [role=tab], [role=switch]",
  ).filter((node) => {
    const { offsetWidth, offsetHeight } = node as HTMLElement;
    return Math.min(offsetWidth, offsetHeight) < 44;
  });
  const cut = inFront("[dir=auto]").filter((node) => {
    const { left, right } = node.getBoundingClientRect();
    return (left < 0 || right > innerWidth) && !scrollsSideways(node);
  });
  return [...small, ...cut].map((node) => node.ariaLabel ?? node.textContent);
}
