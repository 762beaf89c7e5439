form,
nav {
    display: grid;
    gap: 16px;
}
nav,
.choices {
    gap: 8px;
}
fieldset {
    display: grid;
    gap: 8px;
    padding: 0;
    border: 0;
}
legend {
    padding: 0 0 8px;
}
button,
input,
textarea {
    color: inherit;
    font: inherit;
}
:focus-visible,
.plans label:has(:focus-visible) {
    outline: 3px solid var(--sea);
    outline-offset: 2px;
}
a:active,
button:active,
.option:active,
.plans label:active {
    opacity: 0.7;
}
.button {
    display: flex;
    align-items: center;
    justify-content: center;
    min-height: 48px;
    padding: 8px 16px;
    border: 1px solid var(--outline);
    border-radius: 10px;
    background: none;
    color: var(--sea);
    font-weight: 600;
    text-align: center;
    text-decoration: none;
    cursor: pointer;
}
.button.main {
    border-color: transparent;
    background: var(--buoy);
    color: var(--on-buoy);
}
.button.plain {
    border-color: transparent;
}
.on-phone {
    display: none;
}
@media (pointer: coarse) {
    .on-phone {
        display: flex;
    }
    .web {
        border-color: transparent;
    }
}
.option,
.plans label {
    min-height: 52px;
    padding: 8px 12px;
    border: 1px solid var(--outline);
    border-radius: 10px;
    background: var(--surface);
    cursor: pointer;
}
.option {
    display: flex;
    align-items: center;
    gap: 12px;
    min-height: 60px;
    text-align: left;
}
.option > span:first-child {
    flex: 1;
}
button.option {
    flex-wrap: wrap;
    gap: 4px 8px;
}
button.option > span:first-child {
    flex: 1 0 auto;
    font-size: 0.875rem;
}
.option input {
    flex: none;
    width: 22px;
    height: 22px;
    accent-color: var(--sea);
}
.option:has(:checked),
.plans label:has(:checked) {
    border-color: var(--sea);
    outline: 1px solid var(--sea);
    background: var(--shallows);
}
.option:has(:disabled) {
    border-style: dashed;
    background: none;
    color: var(--quiet);
    cursor: not-allowed;
}
.plans {
    grid-template-columns: repeat(auto-fit, minmax(max(8.5rem, 34%), 1fr));
    font-size: 0.875rem;
}
.plans legend {
    font-size: 1rem;
}
.plans small {
    font-size: 0.75rem;
}
.plans label {
    position: relative;
    display: grid;
    align-content: center;
    padding: 4px 10px;
}
@supports selector(:has(a)) {
    .plans input {
        position: absolute;
        inset: 0;
        width: 100%;
        height: 100%;
        opacity: 0;
        cursor: pointer;
    }
    form:has([value="pix"]:checked) .plans {
        display: none;
    }
}
.field {
    display: grid;
    gap: 6px;
    font-weight: 600;
}
.field input,
.field textarea {
    width: 100%;
    min-height: 48px;
    padding: 10px 12px;
    border: 1px solid var(--outline);
    border-radius: 10px;
    background: var(--surface);
    font-weight: 400;
}
.field textarea {
    border-color: transparent;
    background: var(--sunken);
    font-family: ui-monospace, monospace;
    word-break: break-all;
    resize: none;
}
.field [aria-invalid] {
    border: 2px solid var(--error);
}
summary {
    padding: 12px 0;
    color: var(--sea);
    font-size: 0.875rem;
    font-weight: 600;
    cursor: pointer;
}
details {
    margin: -8px 0;
}
.bar {
    position: sticky;
    bottom: 0;
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 4px 16px;
    margin: 0 -16px -32px;
    padding: 12px 16px max(12px, env(safe-area-inset-bottom));
    border-top: 1px solid var(--line);
    background: var(--surface);
}
.bar p {
    line-height: 1.2;
}
.bar b {
    font-size: 1.25rem;
    font-weight: 700;
}
.bar .button {
    flex: 1 0 auto;
}

.methods {
    grid-template-columns: repeat(auto-fit, minmax(10.5rem, 1fr));
}
.methods .option {
    gap: 8px;
    padding: 8px 10px;
}
.methods small {
    font-size: 0.75rem;
}
.due.panel {
    gap: 0;
}
details.panel {
    display: block;
    margin: 0;
    padding-block: 0;
}
details.panel form {
    gap: 8px;
    padding-bottom: 16px;
}
@media print {
    .button {
        display: none;
    }
    :root {
        --ground: #fff;
        --surface: #fff;
        --text: #000;
        --quiet: #333;
    }
}
.floating {
    position: sticky;
    bottom: 12px;
}
