export { SupplementListScreen as default } from '@/components/supplements/SupplementListScreen';
