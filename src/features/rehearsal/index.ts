export { RehearseScreen } from './screens/rehearse-screen';
