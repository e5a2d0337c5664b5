import type { HealthStore } from '@/services/ports/health-store';

// Metro resolves this module to its .ios.ts or .android.ts file, so a bundle holds one library.
export function createNativeHealthStore(): HealthStore;
