export { ShowMyQuestScreen as default } from '@/features/shortcuts';
