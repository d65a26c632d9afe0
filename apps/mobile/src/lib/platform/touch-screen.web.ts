export const hasTouchScreen: boolean = matchMedia('(any-pointer: coarse)').matches;
