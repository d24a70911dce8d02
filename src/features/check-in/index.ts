export { CheckInBanner } from './components/check-in-banner';
export { CheckInScreen } from './screens/check-in-screen';
