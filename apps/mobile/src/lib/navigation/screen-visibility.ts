import { createContext } from 'react';

/** False inside a screen that is mounted but covered. */
export const ScreenVisibilityContext = createContext(true);
