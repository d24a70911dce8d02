export { EntryRow } from './components/entry-row';
export { pathToEditEntry } from './paths';
export { EditEntryScreen, NewEntryScreen } from './screens/edit-entry-screen';
export { JournalEntryScreen } from './screens/journal-entry-screen';
