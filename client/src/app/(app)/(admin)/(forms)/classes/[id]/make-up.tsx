export { MakeUpScreen as default } from '../../../../../../features/reports/missed-lessons/make-up-screen';
