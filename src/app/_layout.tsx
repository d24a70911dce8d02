export { RenderErrorScreen as ErrorBoundary } from '@/features/backup';
export { RootLayout as default } from '@/shell/root-layout';
