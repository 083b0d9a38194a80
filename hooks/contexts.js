import { createContext, useContext } from 'react';

export const AdaptersContext = createContext(null);
export const ServicesContext = createContext(null);
export const SnackbarContext = createContext(null);

export const useAdapters = () => useContext(AdaptersContext);
export const useServices = () => useContext(ServicesContext);

/** Returns `showSnackbar({ message, actionLabel, onAction })`. Passing null hides the current one. */
export const useSnackbar = () => useContext(SnackbarContext);
