export { UnconfirmedScreen as default } from '../../../../features/resources/unconfirmed-screen';
