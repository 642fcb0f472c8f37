import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

/** Holds `{ services, stores, engine }`, which are created once, outside React. */
export const AppContext = createContext(null);
export const FormattersContext = createContext(null);

export const useServices = () => useContext(AppContext).services;
export const useEngine = () => useContext(AppContext).engine;
export const useFormatters = () => useContext(FormattersContext);

/** For reading current state in a callback. The hooks below subscribe to it. */
export const useStores = () => useContext(AppContext).stores;

export const useSettings = (selector) => useStore(useStores().settings, selector);
export const useSession = (selector) => useStore(useStores().session, selector);
export const useDownloads = (selector) => useStore(useStores().downloads, selector);
export const useProgress = (selector) => useStore(useStores().progress, selector);
export const useHistory = (selector) => useStore(useStores().history, selector);
