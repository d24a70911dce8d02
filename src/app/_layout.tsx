export { RenderErrorScreen as ErrorBoundary } from '@/features/backup';
export {
  RootLayout as default,
  ROUTER_SETTINGS as unstable_settings,
} from '@/shell/root-layout';
