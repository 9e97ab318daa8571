export { CountersScreen as default } from '@/components/timeline/counters-screen';
