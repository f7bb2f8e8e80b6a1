export const ERASE = '⌫';

export const numberKeys = (extra: string): string[][] =>
  [`789${ERASE}`, '456/', '123−', `0.${extra}+`].map((row) => [...row]);
