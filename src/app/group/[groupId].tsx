export { GroupTimelineScreen as default } from '@/components/groups/group-timeline-screen';
