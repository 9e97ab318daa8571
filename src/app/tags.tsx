export { TagsScreen as default } from '@/components/tags/tags-screen';
