export { QuickLogScreen as default } from '@/features/shortcuts';
