/** Values for the `boxShadow` style. */
export const lightElevation = {
  card: '0 1px 3px #11182717',
  raised: '0 2px 10px #1118271F',
  floating: '0 6px 16px #9A341252',
};

export type ThemeElevation = typeof lightElevation;

export const darkElevation: ThemeElevation = {
  card: '0 1px 3px #00000033',
  raised: '0 2px 10px #00000059',
  floating: '0 6px 16px #00000073',
};
