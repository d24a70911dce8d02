export { LogScreen as default } from '@/features/evidence';
