/** The screen stands in for the torch, so these are the same in every theme. */
export const SCREEN_LIGHT_COLORS = {
  background: '#FFFFFF',
  text: '#63574A',
  off: '#000000',
};
