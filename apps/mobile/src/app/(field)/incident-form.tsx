// Reports an incident.
export { IncidentForm as default } from '@/components/incidents/IncidentForm';
