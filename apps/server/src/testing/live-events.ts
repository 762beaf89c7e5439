import { io } from "socket.io-client";

/** Connects as the app does, and keeps every event that arrives. */
export async function listenTo(url: string, token: string, options = {}) {
    const socket = io(url, { auth: { token }, transports: ["websocket"], reconnection: false, ...options });
    const events = [];
    socket.onAny((event, payload) => events.push({ event, ...payload }));
    await new Promise((resolve, reject) => socket.once("connect", resolve).once("connect_error", reject));
    return { socket, events, names: () => events.map(({ event }) => event) };
}
