import { createContext, type ReactNode } from 'react';

/** App-wide banners, which every screen renders below its header. */
export const ScreenNoticesContext = createContext<ReactNode>(null);
