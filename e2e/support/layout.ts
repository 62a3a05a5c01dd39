import AxeBuilder from '@axe-core/playwright';

/** Runs in the page. Looks at the top sheet or dialog if there is one, and otherwise at the whole page. */
function findFaults() {
  const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const faults = new Set<string>();
  const report = (element, fault) =>
    faults.add(`“${(element.ariaLabel ?? element.textContent).slice(0, 30)}” ${fault}`);
  const isShown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true], .leaflet-container');
  const sticksOut = (inner, outer, from, to) => inner[from] < outer[from] - 1 || inner[to] > outer[to] + 1;

  function checkFit(element) {
    const box = element.getBoundingClientRect();
    const scrolls = { x: false, y: false };
    let floats = false;
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, overflowY, borderLeftWidth, position } = getComputedStyle(parent);
      scrolls.x ||= overflowX === 'auto';
      scrolls.y ||= overflowY === 'auto';
      // A badge floats over its button's border on purpose.
      const isFrame = overflowX !== 'visible' || position === 'fixed' || (borderLeftWidth !== '0px' && !floats);
      floats ||= position === 'absolute';
      if (!isFrame) continue;
      const frame = parent.getBoundingClientRect();
      if (!scrolls.x && sticksOut(box, frame, 'left', 'right')) report(element, 'overflows sideways');
      if (!scrolls.y && sticksOut(box, frame, 'top', 'bottom')) report(element, 'is clipped');
    }
  }

  function checkWords(node) {
    const range = new Range();
    for (const { 0: word, index } of node.data.matchAll(/(?<!\S)[A-Za-z]{2,14}(?!\S)/g)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lines = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lines.size > 1) report(node.parentElement, `breaks inside “${word}”`);
    }
  }

  /** A control must scroll to where a finger's height of it is uncovered. */
  function checkReach(control) {
    control.scrollIntoView({ block: 'center', inline: 'center' });
    const { x, y, width, height } = control.getBoundingClientRect();
    const reach = Math.min(height, 44) / 2 - 2;
    for (const offset of [-reach, reach]) {
      if (!control.contains(document.elementFromPoint(x + width / 2, y + height / 2 + offset)))
        report(control, 'is covered');
    }
  }

  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node; (node = texts.nextNode());) {
    if (!isShown(node.parentElement)) continue;
    checkFit(node.parentElement);
    checkWords(node);
  }
  const scrolled = [...root.querySelectorAll('div')].map((box) => ({
    box,
    scrollLeft: box.scrollLeft,
    scrollTop: box.scrollTop,
  }));
  const controls = [
    ...root.querySelectorAll(':is(button, input, textarea, [aria-checked], [role=tab]):not([disabled])'),
  ].filter(isShown);
  controls.forEach(checkFit);
  controls.forEach(checkReach);
  for (const { box, ...place } of scrolled) Object.assign(box, place);
  return [...faults];
}

/** Lets the app answer a change of size or theme, and then what it measures of itself. */
export const redrawn = (page) =>
  page.evaluate(async () => {
    for (let frame = 0; frame < 3; frame++) await new Promise((done) => requestAnimationFrame(() => setTimeout(done)));
  });

/** What is clipped, sticks out, breaks mid-word or cannot be reached in a window of this size. */
export async function layoutFaults(page, size) {
  await page.setViewportSize(size);
  await redrawn(page);
  return (await page.evaluate(findFaults)).map((fault) => `${size.width}×${size.height}: ${fault}`);
}

/** What axe finds serious or critical, under all of its rules or `only` one. */
export async function accessFaults(page, colorScheme, only?) {
  await page.emulateMedia({ colorScheme });
  await redrawn(page);
  // The other mode is for frames from other origins, and opens a page for each run.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await (only ? axe.withRules(only) : axe).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${colorScheme}: ${id} at ${html}`));
}
