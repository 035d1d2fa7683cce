// Edit the room that `id` names.
export { RoomFormScreen as default } from '@/components/locations/RoomFormScreen';
