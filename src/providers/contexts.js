import {createContext} from 'react';

/** {device, api}, as handed to <App>. */
export const DependenciesContext = createContext(null);

/** The open replica. It is null before the user has a business, and while the books load. */
export const ReplicaContext = createContext(null);

/** The totals from which Home shows its figures while the books load. */
export const StoredHomeTotalsContext = createContext(null);

export const TodayContext = createContext(null);

export const FormatContext = createContext(null);

export const FeedbackContext = createContext(null);
