export { DayScreen } from './screens/day-screen';
export { ProgressScreen } from './screens/progress-screen';
export { WeekScreen } from './screens/week-screen';
