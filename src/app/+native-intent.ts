export { redirectSystemPath } from '@/components/links/system-path-redirect';
