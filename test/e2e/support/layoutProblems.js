/** Runs in the page. Returns the visible text that overflows sideways, and any amount that is clipped or wrapped. */
export function findLayoutProblems() {
  const problems = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);

  const measureText = (node, start, end) => {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return range;
  };
  const scrollsHorizontally = element =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' ||
      scrollsHorizontally(element.parentElement));

  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    if (
      !element.checkVisibility({
        visibilityProperty: true,
        opacityProperty: true,
      }) ||
      element.closest('[aria-hidden=true]')
    ) {
      continue;
    }
    const {left, right} = element.getBoundingClientRect();
    if (
      (left < -1 || right > window.innerWidth + 1) &&
      !scrollsHorizontally(element)
    ) {
      problems.push(`Overflows the screen: ${node.data}`);
    }
    for (const amount of node.data.matchAll(/₺[\d.,]*\d/g)) {
      const range = measureText(
        node,
        amount.index,
        amount.index + amount[0].length,
      );
      const box = element.closest('div, h1, h2').getBoundingClientRect();
      const bounds = range.getBoundingClientRect();
      const isWrapped =
        new Set([...range.getClientRects()].map(rect => Math.round(rect.top)))
          .size > 1;
      if (
        isWrapped ||
        bounds.right > box.right + 1 ||
        bounds.top + bounds.height / 2 > box.bottom
      ) {
        problems.push(`Amount is clipped or wrapped: ${node.data}`);
      }
    }
    if (/\d{4}-\d{2}-\d{2}|undefined|NaN|\[object|\{\{/.test(node.data)) {
      problems.push(`Shows a raw value: ${node.data}`);
    }
  }
  return problems;
}
