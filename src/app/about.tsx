export { AboutScreen as default } from '@/components/data/AboutScreen';
