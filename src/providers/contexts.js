import {createContext} from 'react';

/** {device, api}, as handed to <App>. */
export const DependenciesContext = createContext(null);

/** The open replica, or null before the user has a business. */
export const ReplicaContext = createContext(null);

export const TodayContext = createContext(null);

export const FormatContext = createContext(null);

export const FeedbackContext = createContext(null);
