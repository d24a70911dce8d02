export { QuickLogScreen } from './screens/quick-log-screen';
export { ShowMyQuestScreen } from './screens/show-my-quest-screen';
