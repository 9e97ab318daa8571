export { ExportScreen as default } from '@/components/pdf/export-screen';
