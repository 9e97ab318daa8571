export { UnknownRouteScreen as default } from '@/components/links/unknown-route-screen';
