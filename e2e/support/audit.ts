import axe from 'axe-core';

/** Runs in the page. It finds what axe-core cannot: unmarked or small controls, and content that does not fit. */
export function layoutFaults() {
  const faults = [];
  const scrolls = (element, axis) => /auto|scroll/.test(getComputedStyle(element)[`overflow${axis}`]);
  const inSidewaysRow = (element) => element && (scrolls(element, 'X') || inSidewaysRow(element.parentElement));
  for (const element of document.querySelectorAll('body :is(div, button, input, textarea, h1, h2, svg)')) {
    if (!element.checkVisibility() || element.closest('.leaflet-container')) continue;
    const fault = (what) => faults.push(`${what}: ${element.ariaLabel ?? element.textContent.slice(0, 60)}`);
    const { left, right, width, height } = element.getBoundingClientRect();
    const { textOverflow, webkitLineClamp } = getComputedStyle(element);
    const isText = [...element.childNodes].some(({ nodeType }) => nodeType === Node.TEXT_NODE);
    const isControl = element.tabIndex >= 0 && width * height > 0 && !scrolls(element, 'Y');

    if (isControl && !element.role && !element.matches('input, textarea')) fault('Control with no role');
    if (isControl && Math.min(width, height) < 43.5) fault('Control under 44 px');
    if (width > 0 && (left < -1 || right > innerWidth + 1) && !inSidewaysRow(element.parentElement))
      fault('Off screen');
    const endsInDots = textOverflow === 'ellipsis' || webkitLineClamp !== 'none';
    if (isText && !endsInDots && !element.matches('textarea') && element.scrollWidth > element.clientWidth + 1) {
      fault('Text wider than its box');
    }
  }
  return faults;
}

/** What is wrong with the screen on show, as sentences. Among axe-core's rules are those for a control's name. */
export async function faultsOf(page) {
  // The content policy refuses a script tag, and does not bind the browser's debugging channel.
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  const grave = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  return [
    ...grave.flatMap(({ help, nodes }) => nodes.map(({ html }) => `${help}: ${html.slice(0, 200)}`)),
    ...(await page.evaluate(layoutFaults)),
  ];
}
