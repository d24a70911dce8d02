export { QuestEditorScreen } from './screens/quest-editor-screen';
