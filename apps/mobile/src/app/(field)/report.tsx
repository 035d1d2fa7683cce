// Report: an issue or an incident.
export { ReportChoice as default } from '@/components/records/ReportChoice';
