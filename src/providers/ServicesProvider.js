import {createContext, useContext} from 'react';

const ServicesContext = createContext(null);

export const ServicesProvider = ServicesContext.Provider;

/** @returns {import('../services').Services} */
export function useServices() {
  return useContext(ServicesContext);
}
