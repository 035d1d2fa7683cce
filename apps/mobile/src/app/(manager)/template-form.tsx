// Create a template, or edit the one that `id` names.
export { TemplateFormScreen as default } from '@/components/templates/TemplateFormScreen';
