import { createContext } from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';
import type { AppServices } from '../services/appServices';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
