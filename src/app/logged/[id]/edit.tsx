export { EditAttemptScreen as default } from '@/features/attempt';
