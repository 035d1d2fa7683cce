// Locations.
export { LocationsScreen as default } from '@/components/locations/LocationsScreen';
