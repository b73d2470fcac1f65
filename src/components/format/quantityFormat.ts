import type { Fitzpatrick } from '../../schemas/skin';

/** "45 min", "2 h" or "2 h 5 min". */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "1 day" or "3 days". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export const SKIN_TYPE_NUMERALS: Record<Fitzpatrick, string> = {
  1: 'I',
  2: 'II',
  3: 'III',
  4: 'IV',
  5: 'V',
  6: 'VI',
};

/** "Cancún" for "Cancún, Mexico". */
export function getCityName(label: string): string {
  return label.split(',', 1)[0] ?? label;
}
