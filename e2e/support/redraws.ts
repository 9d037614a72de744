import type { Phone } from './phone';

// React reports each commit to this hook, as it does to its own developer tools. Flag 1 marks a component that ran.
const COUNT_REDRAWS = `
  window.redraws = 0;
  function countFrom(first) {
    for (let fiber = first; fiber; fiber = fiber.sibling) {
      if (fiber.flags & 1) redraws++;
      if (fiber.child !== fiber.alternate?.child) countFrom(fiber.child);
    }
  }
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_renderer, root) => countFrom(root.current),
  };`;

/** Restarts the app, since React looks for the hook as it loads. */
export async function watchRedraws(phone: Phone) {
  await phone.page.addInitScript(COUNT_REDRAWS);
  await phone.restart();
}

/** The components that a key redraws in a field. The fewest of several, since a listener may answer meanwhile. */
export async function redrawsPerKey(phone: Phone, label: string) {
  const counts = [];
  await phone.field(label).click();
  for (const key of 'pilates') {
    await phone.page.evaluate('redraws = 0');
    await phone.page.keyboard.type(key);
    counts.push(await phone.page.evaluate<number>('redraws'));
  }
  return Math.min(...counts);
}
