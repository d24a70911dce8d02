export { WeekScreen as default } from '@/features/progress';
