import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns the services that the entry point passed to `createApp`, and the HTTP client as `api`. */
export function useServices() {
  return useContext(ServicesContext);
}
