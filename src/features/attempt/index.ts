export { AskScreen } from './screens/ask-screen';
export { AttemptScreen } from './screens/attempt-screen';
export { EditAttemptScreen } from './screens/edit-attempt-screen';
