// A building and its rooms.
export { BuildingScreen as default } from '@/components/locations/BuildingScreen';
