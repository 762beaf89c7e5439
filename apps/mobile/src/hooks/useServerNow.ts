import { selectClockOffset, useAppSelector } from "@boat-rental/redux";
import { useEffect, useState } from "react";

/** The server's clock, in milliseconds since 1970, read again every `tickMs`. The device's own may be wrong. */
export function useServerNow(tickMs: number = 10_000): number {
    const offset = useAppSelector(selectClockOffset);
    const [deviceNow, setDeviceNow] = useState(Date.now);

    useEffect(() => {
        const timer = setInterval(() => setDeviceNow(Date.now()), tickMs);
        return () => clearInterval(timer);
    }, [tickMs]);

    return deviceNow + offset;
}
