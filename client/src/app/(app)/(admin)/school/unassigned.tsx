export { VacanciesScreen as default } from '../../../../features/classes/staffing/vacancies-screen';
