export { DeadEndScreen, NotFoundScreen } from './dead-end-screen';
export { FormScreen, useReveal } from './form-screen';
export { AboveTabBar } from './frame';
export { ListScreen } from './list-screen';
export {
  goBack,
  goToToday,
  pathTo,
  pathToCheckIn,
  pathToEdit,
} from './navigation';
export { Screen } from './screen';
export { SectionedScreen } from './sectioned-screen';
export { TabTitle } from './tab-title';
export { useLastSeen } from './use-last-seen';
