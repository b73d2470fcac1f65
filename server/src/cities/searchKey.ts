/** Letters that Unicode decomposition does not reduce to ASCII. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
};

const WORD_REPLACEMENTS: Record<string, string> = {
  st: 'saint',
  ste: 'sainte',
  ft: 'fort',
  mt: 'mount',
  koh: 'ko',
};

/**
 * Reduces a name or query to lower-case words without accents, punctuation or a leading "the". The
 * last word is never expanded, because "st" may be the start of "Stockholm".
 */
export function toSearchKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}'‘’ʻʼ`]/gu, '')
    .replace(/[ßæœøłđðþıħ]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replaceAll('&', ' and ')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()
    .replace(/^the /, '')
    .replace(/\b(?:st|ste|ft|mt|koh)(?= )/g, (word) => WORD_REPLACEMENTS[word] ?? word);
}
