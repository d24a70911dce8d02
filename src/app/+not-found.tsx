export { NotFoundScreen as default } from '@/components/screen';
