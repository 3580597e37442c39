import { createContext } from 'react';
import type { Consumer } from '../domain/types';
import { useRequiredContext } from '../hooks/useRequiredContext';

/** The person whom the consumer screens are for. */
export const ConsumerContext = createContext<Consumer | null>(null);

export function useConsumer(): Consumer {
  return useRequiredContext(ConsumerContext, 'ConsumerContext');
}
