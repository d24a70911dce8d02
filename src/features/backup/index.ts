export { DeleteAllDialog } from './components/delete-all-dialog';
export { useExport } from './hooks/use-export';
export { useImport } from './hooks/use-import';
export { RecoveryScreen } from './screens/recovery-screen';
export { RenderErrorScreen } from './screens/render-error-screen';
