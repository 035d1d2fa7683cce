// Add rooms to the building that `building_id` names.
export { AddRoomsScreen as default } from '@/components/locations/AddRoomsScreen';
