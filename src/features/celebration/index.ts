export { CelebrationScreen } from './screens/celebration-screen';
