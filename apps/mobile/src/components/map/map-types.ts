export interface MapPin {
    id: string;
    lat: number;
    lng: number;
    title: string;
    /** Drawn on the pin, in place of the stock marker. */
    label?: string;
}

export interface PinMapProps {
    pins: readonly MapPin[];
    /** Without it the map fills its parent, and can be moved. */
    height?: number;
    onPinPress?: (id: string) => void;
}
