export { CelebrationScreen as default } from '@/features/celebration';
