/**
 * Runs in the page. Lists visible text that is cut off, leaves its parent or the window, or breaks
 * inside a Latin word. Text with the test id "truncatable" may be shortened.
 */
export function findOverflowingText(): string[] {
  const problems: string[] = [];
  for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"]')) {
    const textNode = element.firstChild;
    const box = element.getBoundingClientRect();
    const isSkipped =
      element.closest('[aria-hidden="true"], [data-testid="truncatable"], input, textarea') !==
      null;
    if (!(textNode instanceof Text) || !element.parentElement || box.width === 0 || isSkipped)
      continue;

    // An ellipsis appears at a fraction of a pixel, which scrollWidth rounds away.
    const contents = document.createRange();
    contents.selectNodeContents(element);
    const hasEllipsis =
      getComputedStyle(element).textOverflow === 'ellipsis' &&
      contents.getBoundingClientRect().width > box.width + 0.05;
    const isCutOff = hasEllipsis || element.scrollWidth > element.clientWidth + 1;
    const leavesParent = box.right > element.parentElement.getBoundingClientRect().right + 1;
    const leavesWindow =
      box.right > window.innerWidth + 1 &&
      element.closest('[data-testid="horizontal-scroll"]') === null;
    const breaksWord = [...textNode.data.matchAll(/[A-Za-zÀ-ÿ]{3,}|\d[\d.,]+/g)].some((word) => {
      const range = document.createRange();
      range.setStart(textNode, word.index);
      range.setEnd(textNode, word.index + word[0].length);
      return new Set([...range.getClientRects()].map(({ top }) => Math.round(top))).size > 1;
    });
    if (isCutOff || leavesParent || leavesWindow || breaksWord)
      problems.push(`Text overflows its box: "${element.textContent}"`);
  }
  return problems;
}
