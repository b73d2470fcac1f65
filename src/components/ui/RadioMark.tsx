import { IconGlyph } from './IconGlyph';

export function RadioMark({ isSelected }: { isSelected: boolean }) {
  return (
    <IconGlyph
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={isSelected ? 'action' : 'controlBorder'}
    />
  );
}
