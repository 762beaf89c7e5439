import { sessionRejected } from "@boat-rental/api";
import { createAction, type Middleware } from "@reduxjs/toolkit";
import { signedIn } from "./session";

interface Host {
    session: { user: { id: string } | null };
}

/** Its slices take the place of those in the store. */
export const workResumed = createAction<object>("unfinishedWork/resumed");

/**
 * A session that the server ends takes all that is personal out of the store and off the disk. This holds the named
 * slices in memory meanwhile, and hands them back only if the same person is the next to sign in.
 */
export function keepUnfinishedWork(slices: readonly string[]): Middleware<object, Host> {
    return (store) => {
        let held: { userId: string; work: object } | undefined;

        return (next) => (action) => {
            const state = store.getState();
            if (sessionRejected.match(action) && state.session.user) {
                const work = Object.fromEntries(Object.entries(state).filter(([name]) => slices.includes(name)));
                held = { userId: state.session.user.id, work };
            }
            if (signedIn.match(action)) {
                if (held?.userId === action.payload.user.id) next(workResumed(held.work));
                held = undefined;
            }
            return next(action);
        };
    };
}
