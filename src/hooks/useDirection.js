import { createContext, useContext } from 'react';

export const DirectionContext = createContext('ltr');

/** The layout direction of the app language: "ltr" or "rtl". */
export function useDirection() {
  return useContext(DirectionContext);
}
