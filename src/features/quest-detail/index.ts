export { QuestAttemptsScreen } from './screens/quest-attempts-screen';
export { QuestDetailScreen } from './screens/quest-detail-screen';
