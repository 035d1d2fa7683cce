// Whether the device refused, when last asked, to show notifications.
import { create } from 'zustand';

export const usePushStore = create<{ isDenied: boolean }>(() => ({ isDenied: false }));
