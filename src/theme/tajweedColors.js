import { useTheme } from './useTheme';

const ON_LIGHT = {
  silent: '#6e7074',
  heavy: '#4b32d6',
  qalqalah: '#0075b3',
  ghunnah: '#0b8128',
  stopMadd: '#a85d00',
  longMadd: '#d81e1e',
  longestMadd: '#b8119c',
  focus: '#c64600',
};

const ON_DARK = {
  silent: '#9295a4',
  heavy: '#ae9cff',
  qalqalah: '#3cc6ff',
  ghunnah: '#4fd673',
  stopMadd: '#f5b73d',
  longMadd: '#ff7a66',
  longestMadd: '#ff7ae0',
  focus: '#ff9d52',
};

// By theme and colour group. The hues follow printed Tajweed copies of the Quran.
export const TAJWEED_COLORS = { light: ON_LIGHT, sepia: ON_LIGHT, night: ON_DARK };

export function useTajweedColors() {
  return TAJWEED_COLORS[useTheme().name];
}
