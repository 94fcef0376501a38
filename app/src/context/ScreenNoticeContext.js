import { createContext } from 'react';

/** An element that `Screen` shows below its header, or `null`. */
export const ScreenNoticeContext = createContext(null);
