export { PackScreen as default } from '@/features/quests';
