export { SubstitutionScreen as default } from '../../../../../../features/classes/staffing/substitution-screen';
