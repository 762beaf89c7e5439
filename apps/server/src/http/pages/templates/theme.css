:root {
    color-scheme: light dark;
    --ground: #faf4e8;
    --surface: #fff;
    --sunken: #f0e6d2;
    --text: #0b2239;
    --quiet: #4a5b6c;
    --line: #e0d5be;
    --outline: #71808f;
    --sea: #0a4577;
    --shallows: #d9ebf7;
    --deep: #08304f;
    --on-deep: #faf4e8;
    --buoy: #c8430f;
    --on-buoy: #fff;
    --paid: #11653f;
    --paid-tint: #dcf1e3;
    --waiting: #714b00;
    --waiting-tint: #fbe9bd;
    --error: #ae1f28;
    --error-tint: #fbe0de;
}
@media (prefers-color-scheme: dark) {
    :root {
        --ground: #071a2b;
        --surface: #0f2940;
        --sunken: #173651;
        --text: #f3ede0;
        --quiet: #a9bccd;
        --line: #24465f;
        --outline: #7791a7;
        --sea: #8cc8f5;
        --shallows: #16476e;
        --deep: #0b3558;
        --on-deep: #f3ede0;
        --buoy: #ff9560;
        --on-buoy: #2b1000;
        --paid: #86ddae;
        --paid-tint: #103a2b;
        --waiting: #f4ce73;
        --waiting-tint: #3d3010;
        --error: #ffb1ac;
        --error-tint: #4c1a1d;
    }
}
* {
    box-sizing: border-box;
    margin: 0;
    min-width: 0;
}
[hidden] {
    display: none !important;
}
html {
    scroll-padding-bottom: 96px;
}
body {
    max-width: 560px;
    margin: 0 auto;
    background: var(--ground);
    color: var(--text);
    font:
        1rem/1.4 system-ui,
        sans-serif;
    font-variant-numeric: tabular-nums;
    overflow-wrap: anywhere;
}
main {
    display: flex;
    flex-direction: column;
    gap: 16px;
    padding: 4px 16px 32px;
}
h1 {
    font-size: 1.5rem;
    line-height: 1.2;
    letter-spacing: -0.02em;
    text-wrap: balance;
}
h1 + p {
    margin-top: 4px;
}
h2,
legend {
    font-size: 1.25rem;
    font-weight: 700;
    line-height: 1.25;
    letter-spacing: -0.01em;
}
h3 {
    font-size: 1rem;
}
b {
    font-weight: 600;
}
small,
.quiet {
    color: var(--quiet);
    font-size: 0.875rem;
}
small {
    display: block;
    font-weight: 400;
}
ol {
    padding-left: 22px;
    font-size: 0.875rem;
}
li + li {
    margin-top: 4px;
}
.centred {
    text-align: center;
}
.brand {
    display: flex;
    padding: 12px 16px;
    align-items: center;
    gap: 8px;
    font-size: 1.125rem;
    font-weight: 700;
}
.test-mode {
    padding: 4px 8px;
    background: var(--sunken);
    font-size: 0.75rem;
    text-align: center;
}
.panel {
    display: grid;
    gap: 12px;
    padding: 16px;
    border: 1px solid var(--line);
    border-radius: 14px;
    background: var(--surface);
}
.row {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    gap: 4px 12px;
}
.due span {
    display: block;
    color: var(--quiet);
}
.due b {
    font-size: 2rem;
    font-weight: 700;
    line-height: 1.15;
    letter-spacing: -0.02em;
}
.paid {
    background: var(--paid-tint);
    color: var(--paid);
}
.waiting {
    background: var(--waiting-tint);
    color: var(--waiting);
}
.error {
    background: var(--error-tint);
    color: var(--error);
}
.neutral {
    background: var(--sunken);
    color: var(--quiet);
}
.note {
    padding: 10px 12px;
    border-radius: 10px;
    font-size: 0.875rem;
}
.label {
    flex: none;
    padding: 4px 10px 4px 8px;
    border-radius: 10px;
    font-size: 0.875rem;
    font-weight: 600;
    gap: 4px;
}
.outcome {
    display: grid;
    justify-items: center;
    gap: 8px;
    padding: 12px 0 4px;
    text-align: center;
}
.outcome p {
    margin: 0;
    color: var(--quiet);
    text-wrap: pretty;
}
.seal {
    padding: 14px;
    border-radius: 50%;
    font-size: 1.625rem;
}
.seal::before {
    height: 1.25em;
}
dl {
    display: grid;
    grid-template-columns: max-content 1fr;
    gap: 4px 16px;
    font-size: 0.875rem;
}
dt {
    color: var(--quiet);
}
dd {
    text-align: right;
}
.refund {
    display: grid;
    gap: 4px;
    padding-top: 12px;
    border-top: 1px solid var(--line);
}
figure {
    display: grid;
    justify-items: center;
    gap: 12px;
    padding-top: 12px;
    border-top: 1px solid var(--line);
    text-align: center;
}
figure img {
    border-radius: 14px;
}
iframe {
    display: block;
    width: 100%;
    height: 3.75rem;
    border: 0;
}
.framed {
    background: var(--surface);
}
.framed .note {
    align-items: center;
    height: 100vh;
    padding-block: 0;
}
.pulse {
    display: flex;
    align-items: center;
    gap: 12px;
}
.pulse::before {
    content: "";
    flex: none;
    width: 10px;
    height: 10px;
    border-radius: 50%;
    background: currentColor;
}
@media (prefers-reduced-motion: no-preference) {
    .pulse::before {
        animation: pulse 1s infinite alternate;
    }
}
@keyframes pulse {
    to {
        opacity: 0.25;
    }
}

.help {
    padding: 0 16px 16px;
    text-align: center;
    font-size: 14px;
}

.help a {
    display: inline-block;
    padding: 12px 4px;
    color: inherit;
    overflow-wrap: anywhere;
}
dl.panel {
    gap: 6px 16px;
}
.panel {
    break-inside: avoid;
}
