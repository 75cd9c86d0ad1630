import axe from 'axe-core';

// react-native-web removes the dialog role from a sheet that another sheet covers.
const AXE_CONTEXT = {exclude: ['[aria-modal]:not([role])']};
const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa'],
  resultTypes: ['violations'],
  iframes: false,
  preload: false,
  selectors: false,
};

/** Returns the serious and critical axe findings of the page. */
export async function findAccessibilityProblems(page) {
  // Injected once for each page load, because compiling axe takes longer than running it.
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  const violations = await page.evaluate(
    async ([context, options]) =>
      (await window.axe.run(context, options)).violations,
    [AXE_CONTEXT, AXE_OPTIONS],
  );
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(
      ({id, nodes}) =>
        `${id}: ${nodes[0].failureSummary} ${nodes[0].html.slice(0, 200)}`,
    );
}
