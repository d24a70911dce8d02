export { QuestDetailScreen } from './screens/quest-detail-screen';
