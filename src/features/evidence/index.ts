export { AttemptRow } from './components/attempt-row';
export { DoubleNotice } from './components/double-notice';
export { GapBars } from './components/gap-bars';
export { IncompleteRow } from './components/incomplete-row';
export { Quote } from './components/quote';
export { AttemptDetailScreen } from './screens/attempt-detail-screen';
export { LogScreen } from './screens/log-screen';
