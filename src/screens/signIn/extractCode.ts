export const CODE_LENGTH = 6;

/** The digits in the field after an edit. A whole code that is pasted replaces `previousCode`. */
export function extractCode(fieldText: string, previousCode: string): string {
  const digits = fieldText.normalize('NFKC').replace(/\D/g, '');
  const isCodeAppended =
    digits.startsWith(previousCode) && digits.length - previousCode.length >= CODE_LENGTH;
  return digits.slice(isCodeAppended ? previousCode.length : 0).slice(0, CODE_LENGTH);
}
