// The Inventory tab.
export { Inventory as default } from '@/components/inventory/Inventory';
