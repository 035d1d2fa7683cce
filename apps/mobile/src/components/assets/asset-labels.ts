// The words, icons and colours of safety assets.
import type { AssetType, CheckResult } from '@campus-safety/domain';
import type { Labels } from '@/lib/labels';

export const ASSET_TYPE_LABELS = {
  extinguisher: { label: 'Extinguisher', icon: 'flame' },
  eyewash: { label: 'Eyewash station', icon: 'eye' },
  aed: { label: 'AED', icon: 'heart' },
  shower: { label: 'Shower', icon: 'rainy' },
  spill_kit: { label: 'Spill kit', icon: 'water' },
  first_aid: { label: 'First-aid kit', icon: 'medkit' },
} as const satisfies Labels<AssetType>;

export const CHECK_RESULT_LABELS = {
  ok: { label: 'OK', tone: 'green' },
  needs_attention: { label: 'Needs attention', tone: 'amber' },
} as const satisfies Labels<CheckResult>;
