export { NewEventScreen as default } from '@/components/editor/editor-screen';
