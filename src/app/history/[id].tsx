export { QuestAttemptsScreen as default } from '@/features/quest-detail';
