import { Dimensions } from 'react-native';

import { getNativeProps, isTextTruncated, TEXT_SELECTOR } from './elements';

const STYLE_SHEET = `[data-scaled] {
  font-size: calc(var(--font-size) * var(--font-scale)) !important;
  line-height: calc(var(--line-height) * var(--font-scale)) !important;
}`;
const MIN_FITTED_SCALE = 0.5;

function scaleText(fontScale: number) {
  const elements = [
    ...document.querySelectorAll<HTMLElement>(`${TEXT_SELECTOR}, ${TEXT_SELECTOR} span`),
  ];
  for (const element of elements) delete element.dataset.scaled;
  const texts = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const outerProps = getNativeProps(element.closest(TEXT_SELECTOR) ?? element);
    return { element, fontSize, lineHeight, ...outerProps, ...getNativeProps(element) };
  });

  for (const { element, fontSize, lineHeight, ...props } of texts) {
    const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier || Infinity;
    let scale = Math.min(fontScale, maxScale);
    element.dataset.scaled = '';
    element.style.setProperty('--font-size', fontSize);
    element.style.setProperty('--line-height', lineHeight);
    do {
      element.style.setProperty('--font-scale', String(scale));
      scale *= 0.95;
    } while (props.adjustsFontSizeToFit && scale > MIN_FITTED_SCALE && isTextTruncated(element));
  }
}

/** Call it before the app mounts, so that the app's listeners see the changed `fontScale`. */
export function createFontScaler(): (fontScale: number) => void {
  let currentScale = 1;
  document.head.insertAdjacentHTML('beforeend', `<style>${STYLE_SHEET}</style>`);
  Dimensions.addEventListener('change', ({ window }) => (window.fontScale = currentScale));

  return (fontScale) => {
    if (fontScale !== currentScale) {
      currentScale = fontScale;
      visualViewport?.dispatchEvent(new Event('resize'));
    }
    scaleText(fontScale);
  };
}
