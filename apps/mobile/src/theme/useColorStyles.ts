import { mapValues } from 'es-toolkit/object';

import { createStyles } from './create-styles';

/** A text style for each theme color. A browser resolves an inline style on every render. */
export const useColorStyles = createStyles(({ colors }) =>
  mapValues(colors, (color) => ({ color })),
);
