export { createHealthConnectStore as createNativeHealthStore } from './health-connect-store';
