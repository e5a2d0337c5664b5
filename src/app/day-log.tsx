export { DayLogSheet as default } from '@/components/logging/DayLogSheet';
