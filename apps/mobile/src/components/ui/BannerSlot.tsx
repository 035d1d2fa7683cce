// What every screen shows just under its header, such as the offline banner.
import { createContext, type ReactNode } from 'react';

export const BannerSlot = createContext<ReactNode>(null);
