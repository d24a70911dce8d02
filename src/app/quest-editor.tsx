export { QuestEditorScreen as default } from '@/features/quest-editor';
