import { createAction } from '@reduxjs/toolkit';

/**
 * Ends the session and clears the account's data from the device. A forced sign-out keeps
 * unsynced work for the same account's next sign-in.
 */
export const signOut = createAction<{ isForced: boolean }>('session/signOut');
