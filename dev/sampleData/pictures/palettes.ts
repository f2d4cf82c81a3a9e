export interface Palette {
  pale: string;
  bright: string;
  deep: string;
}

export const PALETTES = {
  red: {pale: '#FFE9DF', bright: '#F0262F', deep: '#A80D1A'},
  pink: {pale: '#FFE3EE', bright: '#F2609E', deep: '#B01460'},
  orange: {pale: '#FFEFC7', bright: '#FB8C1A', deep: '#B9430A'},
  green: {pale: '#E1F6D9', bright: '#35AD52', deep: '#14662F'},
  teal: {pale: '#D5F6F1', bright: '#14B2A3', deep: '#0B6660'},
  blue: {pale: '#DAEEFF', bright: '#2490EF', deep: '#12469E'},
  indigo: {pale: '#E6E6FF', bright: '#6D66F2', deep: '#3730A3'},
} satisfies Record<string, Palette>;
