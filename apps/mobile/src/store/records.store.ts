// The records that screens read, and the state of their syncing. The sync engine writes it.
import { create } from 'zustand';
import { EMPTY_SNAPSHOT, type SyncSnapshot } from '@/services/sync/snapshot';

export const useRecordsStore = create<SyncSnapshot>(() => EMPTY_SNAPSHOT);
