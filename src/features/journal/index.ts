export { EntryRow } from './components/entry-row';
export { JournalEntryScreen } from './screens/journal-entry-screen';
