import { createContext } from 'react';

/** The id of the category or tag that a list is filtered by. Its cards omit that label. */
export const ImpliedLabelContext = createContext<string | undefined>(undefined);
