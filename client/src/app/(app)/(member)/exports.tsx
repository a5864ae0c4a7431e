export { ExportsScreen as default } from '../../../features/reports/exports/exports-screen';
