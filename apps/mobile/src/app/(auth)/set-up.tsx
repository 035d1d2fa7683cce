// Create an institution.
export { SetUpScreen as default } from '@/components/account/SetUpScreen';
