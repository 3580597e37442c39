import { createContext } from 'react';
import type { TapGuard } from '../domain/tapGuard';

/** Present on consumer screens only. Every Touchable below it shares the guard. */
export const TapGuardContext = createContext<TapGuard | null>(null);
