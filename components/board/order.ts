import { createContext } from 'react';

/** Changes whenever a board's cards change places. */
export const OrderContext = createContext('');
