import { useStore } from 'zustand';

import type { Supplement } from '@/domain/supplements/supplement';
import { useAppContext } from '@/providers/app-context';

export function useSupplements(): Supplement[] {
  return useStore(useAppContext().dataStore, (state) => state.supplements);
}
