export { SearchScreen as default } from '../../../features/reports/search/search-screen';
