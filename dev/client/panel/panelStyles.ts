import { StyleSheet } from 'react-native';

/** Cool colours, so that the panel is never mistaken for the app. */
export const PANEL_COLORS = {
  background: 'rgb(24, 28, 36)',
  chip: 'rgb(47, 54, 68)',
  selectedChip: 'rgb(49, 98, 204)',
  text: 'rgb(240, 243, 248)',
  secondaryText: 'rgb(165, 175, 192)',
  error: 'rgb(255, 150, 140)',
  handle: 'rgba(120, 130, 150, 0.55)',
  scrim: 'rgba(0, 0, 0, 0.35)',
};

export const panelStyles = StyleSheet.create({
  text: { color: PANEL_COLORS.text, fontSize: 14 },
  secondaryText: { color: PANEL_COLORS.secondaryText, fontSize: 13 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 10,
    backgroundColor: PANEL_COLORS.chip,
  },
});
