export { DayScreen as default } from '@/features/progress';
