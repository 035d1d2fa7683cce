// One user.
export { UserScreen as default } from '@/components/users/UserScreen';
