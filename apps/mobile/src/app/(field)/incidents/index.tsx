// The list of incidents.
export { IncidentList as default } from '@/components/incidents/IncidentList';
