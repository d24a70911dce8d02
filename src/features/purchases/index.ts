export { StoreScreen } from './screens/store-screen';
