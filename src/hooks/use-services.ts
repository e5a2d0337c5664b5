import { useAppContext } from '@/providers/app-context';
import type { Services } from '@/services/create-services';

export function useServices(): Services {
  return useAppContext().services;
}
