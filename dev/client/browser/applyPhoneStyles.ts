// react-native-safe-area-context reads the insets from the padding of a hidden element. These are
// the insets of an iPhone 14 and, in a narrow window, of an iPhone SE. react-native-web ignores
// `thumbColor` on a switch that is on, and draws its own teal.
const STYLE_SHEET = `
  body > div[style*='safe-area-inset'] { padding: 47px 0 34px !important; }
  @media (max-width: 375px) {
    body > div[style*='safe-area-inset'] { padding: 20px 0 0 !important; }
  }
  div[style*='background-color: rgb(0, 150, 136)'] { background-color: white !important; }
  * { scrollbar-width: none; }
`;

export function applyPhoneStyles(): void {
  document.head.insertAdjacentHTML('beforeend', `<style>${STYLE_SHEET}</style>`);
}
