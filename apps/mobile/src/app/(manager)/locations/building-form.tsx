// Add a building, or edit the one that `id` names.
export { BuildingFormScreen as default } from '@/components/locations/BuildingFormScreen';
