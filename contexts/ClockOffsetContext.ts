import { createContext } from 'react';

/** The server's time minus the device's, in milliseconds. The signed-in phone app provides it. */
export const ClockOffsetContext = createContext(0);
