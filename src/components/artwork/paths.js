// SVG path data that more than one drawing uses.

export const MOON_PATH = 'M19.5 14.6A8.2 8.2 0 0 1 9.4 4.5a8.2 8.2 0 1 0 10.1 10.1z';
export const STAR_PATH = 'M0-6Q1-1 6 0Q1 1 0 6Q-1 1-6 0Q-1-1 0-6z';
export const CLOUD_PATH = 'M8 18a8 8 0 0 1 2-15.7A12 12 0 0 1 32 0a9 9 0 0 1 4 18z';

/** The base of the stem is at (330, 184). */
export const PLANT_PATHS = [
  'M329 184c-1-12 0-20 3-29l1.6.5c-3 9-3.6 17-2.6 28.5z',
  'M332 160c-3-8 0-14 6-17 2 7 0 13-6 17zM330 172c-8-1-12-6-12-12 7 1 11 5 12 12zM331 176c2-7 7-10 14-10-1 7-6 10-14 10z',
];
