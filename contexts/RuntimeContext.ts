import { createContext } from 'react';
import type { Runtime } from '../services/runtime';
import type { Services } from '../services/types';
import { useRequiredContext } from './useRequiredContext';

export const RuntimeContext = createContext<Runtime | undefined>(undefined);

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}

export function useServices(): Services {
  return useRuntime().services;
}
