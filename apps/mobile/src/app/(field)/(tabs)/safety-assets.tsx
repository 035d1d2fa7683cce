// The Assets tab.
export { AssetList as default } from '@/components/assets/AssetList';
