export { createHealthKitStore as createNativeHealthStore } from './healthkit-store';
