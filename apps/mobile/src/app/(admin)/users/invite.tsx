// Invite a user.
export { InviteScreen as default } from '@/components/users/InviteScreen';
