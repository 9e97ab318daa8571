export { EditEventScreen as default } from '@/components/editor/editor-screen';
