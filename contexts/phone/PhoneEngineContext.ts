import { createContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Engine } from '@/lib/phone/engine';
import type { EngineState } from '@/lib/phone/engineContext';

import { useRequiredContext } from '../useRequiredContext';

/** Provided by the signed-in part of the phone app. */
export const PhoneEngineContext = createContext<Engine | undefined>(undefined);

export function useEngine(): Engine {
  return useRequiredContext(PhoneEngineContext, 'PhoneEngineContext');
}

/** Renders again only when the result of `selector` changes by shallow comparison. */
export function useEngineState<Selection>(selector: (state: EngineState) => Selection): Selection {
  return useStore(useEngine().store, useShallow(selector));
}
