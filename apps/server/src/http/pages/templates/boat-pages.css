.boat-gallery {
    display: flex;
    gap: 8px;
    margin: 0 -16px;
    padding: 0 16px;
    overflow-x: auto;
    scroll-padding: 16px;
    scroll-snap-type: x mandatory;
    scrollbar-width: thin;
}
.boat-gallery img,
.boat-option > img {
    flex: none;
    width: 100%;
    aspect-ratio: 3/2;
    border-radius: 14px;
    background: var(--shallows);
    object-fit: cover;
    scroll-snap-align: start;
}
.boat-gallery img:not(:only-child) {
    width: 96%;
}
.boat-title h1 {
    font-size: 2rem;
}
.boat-title p {
    color: var(--quiet);
}
.boat-title .boat-occasion {
    color: var(--text);
    font-weight: 600;
}
.boat-occasion::first-letter {
    text-transform: uppercase;
}
.boat-title + .ticket h2 {
    font-size: 1.25rem;
}
.boat-amenities,
.boat-stops,
.boat-rows {
    padding: 0;
    font-size: 1rem;
    list-style: none;
}
.inclusions + .boat-total {
    padding-top: 12px;
    border-top: 1px solid var(--line);
}
.boat-total b {
    font-size: 1.25rem;
    font-weight: 700;
}
.boat-plan {
    grid-template-columns: 3fr 2fr;
    gap: 12px;
}
.boat-plan .button {
    grid-column: 1/-1;
}
.boat-section,
.boat-option {
    display: grid;
    gap: 12px;
    margin-top: 8px;
}
.boat-section {
    padding-top: 20px;
    border-top: 1px solid var(--line);
}
.boat-text {
    white-space: pre-line;
}
.boat-text:empty {
    display: none;
}
.boat-stops li {
    position: relative;
    margin: 0 0 0 5px;
    padding: 0 0 10px 19px;
    border-left: 2px dotted var(--outline);
    line-height: 1.25;
}
.boat-stops li:last-child {
    padding-bottom: 0;
    border-color: transparent;
}
.boat-stops li::before {
    content: "";
    position: absolute;
    top: 0;
    left: -11px;
    width: 20px;
    height: 20px;
    background: radial-gradient(var(--sea) 5px, var(--ground) 6px);
}
.boat-amenities {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(9.5rem, 1fr));
    gap: 8px;
}
.boat-amenities li,
.boat-rows li {
    margin: 0;
}
.boat-amenities li::before {
    color: var(--sea);
}
.boat-rows li + li {
    border-top: 1px solid var(--line);
}
.boat-rows li > * {
    display: flex;
    align-items: center;
    gap: 12px;
    min-height: 56px;
    padding: 10px 0;
    color: inherit;
    text-decoration: none;
}
.boat-rows a > :first-child:not(.boat-picture),
.boat-picture + * {
    flex: 1;
}
.boat-rows a::after {
    content: "";
    flex: none;
    width: 9px;
    height: 9px;
    margin-right: 4px;
    border: solid var(--outline);
    border-width: 2px 2px 0 0;
    rotate: 45deg;
}
.boat-summary {
    padding: 2px 12px;
    border: 1px solid var(--line);
    border-radius: 14px;
    background: var(--surface);
}
.boat-picture {
    position: relative;
    flex: 0 0 36%;
    aspect-ratio: 3/2;
    overflow: hidden;
    border-radius: 10px;
    background: var(--sunken);
}
.boat-picture img {
    position: absolute;
    width: 100%;
    height: 100%;
    object-fit: cover;
}
.boat-picture b {
    position: absolute;
    padding: 2px 10px;
    border-radius: 0 0 10px;
    background: var(--deep);
    color: var(--on-deep);
}
.boat-each {
    display: block;
    color: var(--quiet);
    font-size: 0.875rem;
}
.boat-each b {
    color: var(--text);
    font-size: 1.25rem;
    font-weight: 700;
    line-height: 1.2;
    white-space: nowrap;
}
.boat-flag.i {
    display: inline-flex;
    gap: 4px;
    margin-top: 4px;
    padding: 2px 8px 2px 6px;
    border-radius: 10px;
    font-size: 0.75rem;
    font-weight: 600;
}
.boat-option {
    padding-top: 16px;
}
.boat-option h2 {
    font-size: 1.5rem;
}
.boat-option dl {
    gap: 8px 16px;
    padding: 12px 0;
    border: solid var(--line);
    border-width: 1px 0;
}
.boat-option dd {
    text-align: left;
}
.boat-actions {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 12px;
}
.boat-bar .button {
    min-width: 8rem;
}
.boat-bar {
    flex-wrap: nowrap;
    margin-top: 8px;
}
