export { EntryDetailScreen as default } from '@/features/evidence';
