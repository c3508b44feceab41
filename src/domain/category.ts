export const CATEGORIES = [
  'cardio',
  'strength',
  'core',
  'hiit',
  'flexibility',
  'yoga',
  'balance',
  'full_body',
] as const;

export type Category = (typeof CATEGORIES)[number];
