import { use } from 'react';

import { ServicesContext } from '../context/ServicesContext';

/** @returns {ReturnType<import('../services/createServices').createServices>} */
export function useServices() {
  return use(ServicesContext);
}
