// Accept an invitation, or finish a reset.
export { SetPasswordScreen as default } from '@/components/account/SetPasswordScreen';
