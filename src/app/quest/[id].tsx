export { QuestDetailScreen as default } from '@/features/quest-detail';
