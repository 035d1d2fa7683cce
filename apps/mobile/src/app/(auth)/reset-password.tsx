// Ask for a reset link.
export { ResetPasswordScreen as default } from '@/components/account/ResetPasswordScreen';
