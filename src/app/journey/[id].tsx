export { JourneyScreen as default } from '@/features/quests';
