.ticket {
    overflow: hidden;
    border-radius: 14px;
}
.ticket > img {
    display: block;
    width: 100%;
    aspect-ratio: 5/2;
    background: var(--shallows);
    object-fit: cover;
    object-position: 50% 62%;
}
.ticket-head {
    display: grid;
    gap: 4px;
    padding: 14px 16px 18px;
    background: var(--deep);
    color: var(--on-deep);
}
.ticket-head h2 {
    font-size: 1.5rem;
}
.ticket-head h2 + p {
    margin-bottom: 4px;
    font-size: 0.875rem;
    opacity: 0.85;
}
.ticket-head b::first-letter {
    text-transform: uppercase;
}
@media (max-width: 359px) {
    .ticket-head {
        font-size: 0.875rem;
    }
}
.ticket-stub {
    position: relative;
    display: grid;
    gap: 12px;
    padding: 16px;
    border: 1px solid var(--line);
    border-top: 2px dashed var(--outline);
    border-radius: 0 0 14px 14px;
    background: var(--surface);
}
.ticket-stub::before,
.ticket-stub::after {
    content: "";
    position: absolute;
    top: -11px;
    left: -11px;
    width: 20px;
    height: 20px;
    border-radius: 50%;
    background: var(--ground);
}
.ticket-stub::after {
    right: -11px;
    left: auto;
}
.boarding {
    padding-top: 12px;
    border-top: 1px solid var(--line);
}
.ticket-stub h3 {
    color: var(--quiet);
    font-size: 0.875rem;
    font-weight: 400;
}
.seats {
    display: flex;
    gap: 4px;
    margin-bottom: 6px;
}
.seats i {
    flex: 1;
    height: 8px;
    border-radius: 4px;
    background: var(--line);
}
.seats .on {
    background: var(--paid);
}
.seats + p {
    font-size: 0.875rem;
    font-weight: 600;
}
.shares {
    margin-top: 8px;
    padding: 0;
    list-style: none;
}
.shares li {
    margin: 0;
    border-bottom: 1px solid var(--line);
}
.shares a {
    display: flex;
    align-items: center;
    gap: 8px;
    min-height: 64px;
    padding: 8px 0;
    color: inherit;
    text-decoration: none;
}
.shares a > :first-child {
    flex: 1;
}
.shares a::after {
    content: "";
    flex: none;
    width: 9px;
    height: 9px;
    margin: 0 4px;
    border: solid var(--outline);
    border-width: 2px 2px 0 0;
    rotate: 45deg;
}

.inclusions {
    display: grid;
    gap: 8px;
    padding: 0;
    list-style: none;
}
.inclusions li {
    display: flex;
    gap: 10px;
    margin: 0;
    align-items: center;
}
.inclusions .i {
    flex: none;
    padding: 4px 5px;
    border-radius: 10px;
    font-size: 0.875rem;
}

/* Leaves room for the form or the names on a phone's first screen. */
.brief > img {
    aspect-ratio: 4/1;
}
.brief .ticket-head {
    gap: 2px;
    padding: 10px 16px 14px;
}
.brief .ticket-stub {
    padding: 12px 16px;
}
.boarding {
    display: grid;
    gap: 8px;
}
.boarding-note {
    white-space: pre-line;
}
.pair {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(7.5rem, 1fr));
    gap: 8px;
}
