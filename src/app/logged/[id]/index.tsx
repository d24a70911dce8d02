export { AttemptDetailScreen as default } from '@/features/evidence';
