import { MINUTE_MS, type LiveEvent, type LiveEventPayload } from "@boat-rental/core";
import { Server, type DefaultEventsMap } from "socket.io";
import { findCaller } from "../application/accounts/sessions";
import type { Caller } from "../application/caller";
import type { Context, LiveUpdates } from "../application/context";
import type { App } from "./router";

type Events = Record<LiveEvent, (payload: LiveEventPayload) => void>;
export type SocketServer = Server<DefaultEventsMap, Events, DefaultEventsMap, Caller>;

const userRoom = (userId: string): string => `user:${userId}`;
const sessionRoom = (tokenHash: string): string => `session:${tokenHash}`;

export function createSocketServer(): SocketServer {
    // Clients only listen, so nothing larger than a handshake is accepted from them.
    return new Server({ serveClient: false, cors: { origin: "*" }, maxHttpBufferSize: 4096 });
}

export function liveUpdatesOver(io: SocketServer): LiveUpdates {
    return {
        publish: (userIds, event, payload) => void io.to(userIds.map(userRoom)).emit(event, payload),
        disconnectSessions: (tokenHashes) => {
            // An empty list of rooms would mean everyone.
            if (tokenHashes.length > 0) io.in(tokenHashes.map(sessionRoom)).disconnectSockets(true);
        },
    };
}

/** A socket joins the rooms of its own user and session, and can ask for no other. */
export function attachSockets(app: App, io: SocketServer, context: Context): void {
    io.use((socket, next) => {
        findCaller(context, String(socket.handshake.auth["token"])).then(
            (caller) => {
                if (!caller) return next(new Error("no_session"));
                socket.data = caller;
                return next();
            },
            () => next(new Error("server_error"))
        );
    });
    io.on(
        "connection",
        (socket) => void socket.join([userRoom(socket.data.userId), sessionRoom(socket.data.tokenHash)])
    );
    io.attach(app.server);

    const expiryCheck = setInterval(() => {
        for (const socket of io.sockets.sockets.values()) {
            if (socket.data.expiresAt.getTime() <= context.clock.now()) socket.disconnect(true);
        }
    }, MINUTE_MS).unref();
    app.addHook("preClose", async () => {
        clearInterval(expiryCheck);
        // Closing the transport, not the socket, is what makes clients reconnect.
        io.engine.close();
        await io.sockets.adapter.close();
    });
}
