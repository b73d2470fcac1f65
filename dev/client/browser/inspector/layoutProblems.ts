import {
  getNativeProps,
  hasAncestor,
  isTextTruncated,
  queryVisibleElements,
  TEXT_SELECTOR,
} from './elements';

const MIN_TOUCH_TARGET_PT = 44;
const TOLERANCE_PT = 1.5;
const CONTROL_SELECTOR =
  'button, a[href], input, textarea, [tabindex="0"]:not([role=presentation]), ' +
  ['button', 'link', 'tab', 'switch', 'checkbox', 'radio', 'slider']
    .map((role) => `[role=${role}]`)
    .join(', ');

/** Icons are characters of the private use area. */
const getText = (element: Element) => element.textContent.replace(/\p{Co}/gu, '').trim();

function getAccessibleName(element: Element): string {
  const label = document.getElementById(element.getAttribute('aria-labelledby') ?? '');
  return element.ariaLabel || getText(label ?? element);
}

function findControlProblems(control: HTMLElement): string[] {
  const { hitSlop = 0 } = getNativeProps(control);
  const slop =
    typeof hitSlop === 'number'
      ? { top: hitSlop, bottom: hitSlop, left: hitSlop, right: hitSlop }
      : { top: 0, bottom: 0, left: 0, right: 0, ...hitSlop };
  const width = control.offsetWidth + slop.left + slop.right;
  const height = control.offsetHeight + slop.top + slop.bottom;
  const name = getAccessibleName(control);
  const description = `${control.role ?? control.localName} "${name.slice(0, 50)}"`;

  const problems = [];
  if (Math.min(width, height) < MIN_TOUCH_TARGET_PT) {
    problems.push(`touch target of ${width}×${height}: ${description}`);
  }
  if (!name) problems.push(`no accessible name: ${description} of ${width}×${height}`);
  return problems;
}

function isClipped(text: HTMLElement): boolean {
  const range = document.createRange();
  range.selectNodeContents(text);
  const { left, right } = range.getBoundingClientRect();
  const { top, bottom } = text.getBoundingClientRect();
  let [scrollsX, scrollsY] = [false, false];

  return hasAncestor(text, (ancestor) => {
    const { overflowX, overflowY } = getComputedStyle(ancestor);
    scrollsX ||= overflowX === 'auto' || overflowX === 'scroll';
    scrollsY ||= overflowY === 'auto' || overflowY === 'scroll';
    const box = ancestor.getBoundingClientRect();
    const clipsX = !scrollsX && overflowX !== 'visible';
    const clipsY = !scrollsY && overflowY !== 'visible';
    return (
      (clipsX && Math.max(box.left - left, right - box.right) > TOLERANCE_PT) ||
      (clipsY && Math.max(box.top - top, bottom - box.bottom) > TOLERANCE_PT)
    );
  });
}

function hasBrokenWord(text: HTMLElement): boolean {
  const range = document.createRange();
  return [...text.childNodes]
    .filter((node) => node instanceof Text)
    .some((node) =>
      [...node.data.matchAll(/[\p{L}\d]+/gu)].some(({ 0: word, index }) => {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
      }),
    );
}

function findTextProblems(text: HTMLElement): string[] {
  const excerpt = `"${getText(text).slice(0, 50)}"`;
  if (isTextTruncated(text)) return [`truncated text: ${excerpt}`];
  if (isClipped(text)) return [`clipped text: ${excerpt}`];
  return hasBrokenWord(text) ? [`word split across lines: ${excerpt}`] : [];
}

export function findLayoutProblems(): string[] {
  // A control inside another, such as a switch in a row, is operated through the outer one.
  const controls = queryVisibleElements(CONTROL_SELECTOR).filter(
    (control) =>
      !control.parentElement?.closest(CONTROL_SELECTOR) && !control.closest('[aria-hidden=true]'),
  );
  const texts = queryVisibleElements(TEXT_SELECTOR).filter(getText);
  return [...controls.flatMap(findControlProblems), ...texts.flatMap(findTextProblems)];
}
