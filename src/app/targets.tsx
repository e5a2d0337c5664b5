export { TargetListScreen as default } from '@/components/targets/TargetListScreen';
