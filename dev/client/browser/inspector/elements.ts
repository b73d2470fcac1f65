/** The props that react-native-web drops, because only a phone acts on them. */
interface NativeProps {
  adjustsFontSizeToFit?: boolean;
  allowFontScaling?: boolean;
  hitSlop?: number | { top?: number; bottom?: number; left?: number; right?: number };
  maxFontSizeMultiplier?: number;
}

interface Fiber {
  type: unknown;
  memoizedProps: NativeProps | null;
  return: Fiber | null;
}

/** The props of the components between `element` and its parent; the innermost value wins. */
export function getNativeProps(element: Element): NativeProps {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  let props: NativeProps = {};
  let fiber = (fiberEntry?.[1] as Fiber | undefined)?.return;
  for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    const entries = Object.entries(fiber.memoizedProps ?? {});
    props = { ...Object.fromEntries(entries.filter(([, value]) => value !== undefined)), ...props };
  }
  return props;
}

/** Leaves out screens that are mounted under the current one. */
export function queryVisibleElements(selector: string): HTMLElement[] {
  return [...document.querySelectorAll<HTMLElement>(selector)].filter(
    (element) =>
      element.checkVisibility({ visibilityProperty: true }) &&
      !hasAncestor(
        element,
        (ancestor) => ancestor.ariaHidden === 'true' && ancestor.clientHeight > innerHeight * 0.8,
      ),
  );
}

export function hasAncestor(element: Element, isMatch: (ancestor: Element) => boolean): boolean {
  const parent = element.parentElement;
  return parent !== null && (isMatch(parent) || hasAncestor(parent, isMatch));
}

/** react-native-web gives a `dir` attribute to each outermost Text and to each TextInput. */
export const TEXT_SELECTOR = '[dir=auto]';

export function isTextTruncated(element: HTMLElement): boolean {
  return (
    getComputedStyle(element).overflowX !== 'visible' &&
    (element.scrollWidth > element.clientWidth + 1 ||
      element.scrollHeight > element.clientHeight * 1.4)
  );
}
