export { AttemptScreen as default } from '@/features/attempt';
