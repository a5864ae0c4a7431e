export { HomeRedirect as default } from '../../features/shell/role-guard';
