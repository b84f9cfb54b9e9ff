import { createContext } from 'react';

/** The first screen that the user may open. The route guards refuse `/` to anyone but a member. */
export const HomePathContext = createContext('/');
