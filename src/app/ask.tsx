export { AskScreen as default } from '@/features/attempt';
