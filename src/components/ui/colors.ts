import palette from './palette.json';

export type Color = keyof typeof palette;

export const colors: Record<Color, string> = palette;
