// react-native-safe-area-context reads the insets from the padding of a hidden element. These are
// the insets of an iPhone 14 and, in a narrow window, of an iPhone SE.
const STYLE_SHEET = `
  body > div[style*='safe-area-inset'] { padding: 47px 0 34px !important; }
  @media (max-width: 375px) {
    body > div[style*='safe-area-inset'] { padding: 20px 0 0 !important; }
  }
  * { scrollbar-width: none; }
`;

export function simulateSafeArea(): void {
  document.head.insertAdjacentHTML('beforeend', `<style>${STYLE_SHEET}</style>`);
}
