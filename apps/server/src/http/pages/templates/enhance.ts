// Runs in the payer's browser. Conveniences only: every page works without it.

function offerCopying(code: HTMLTextAreaElement, button: HTMLButtonElement): void {
    code.addEventListener("focus", () => code.select());
    button.addEventListener("click", async () => {
        code.select();
        // Browsers inside chat apps often withhold the clipboard API.
        const copied = await (navigator.clipboard?.writeText(code.value) ?? Promise.reject()).then(
            () => true,
            () => document.execCommand("copy")
        );
        button.textContent = button.dataset[copied ? "done" : "failed"] ?? "";
        button.classList.toggle("check", copied);
    });
}

/** A new state gets a new page. Otherwise only the live parts change, so a selection or typed text stays. */
function keepUpToDate(main: HTMLElement, url: string): void {
    async function catchUp(): Promise<void> {
        if (document.hidden) return;
        const response = await fetch(url).catch(() => null);
        if (!response?.ok) return;
        const fresh = new DOMParser().parseFromString(await response.text(), "text/html");
        if (fresh.querySelector("main")?.dataset["state"] !== main.dataset["state"]) return location.replace(url);
        for (const part of main.querySelectorAll("[data-live]")) {
            const next = fresh.getElementById(part.id);
            if (next && !next.isEqualNode(part)) part.replaceWith(next);
        }
    }
    setInterval(catchUp, Number(main.dataset["seconds"]) * 1000);
    document.addEventListener("visibilitychange", catchUp);
}

/** The bar stays in view while the form scrolls away, so it repeats what is chosen there. */
function echoChoice(form: HTMLFormElement, bar: HTMLElement): void {
    function show(): void {
        const checked = [...form.querySelectorAll(":checked")];
        const input = checked[new FormData(form).get("method") === "pix" ? 0 : checked.length - 1];
        bar.textContent = input?.closest("label")?.querySelector("b")?.textContent ?? "";
    }
    show();
    form.addEventListener("change", show);
}

/** Straight after the form, go on to the gateway. Coming back from there must not bounce. */
function skipToGateway(form: HTMLFormElement | null, link: HTMLAnchorElement | null): void {
    form?.addEventListener("submit", () => sessionStorage.setItem("just-submitted", "yes"));
    if (link && sessionStorage.getItem("just-submitted")) location.replace(link.href);
    sessionStorage.removeItem("just-submitted");
}

function enhancePage(): void {
    for (const element of document.querySelectorAll<HTMLElement>("#copy, #print, .scripted")) element.hidden = false;

    const code = document.querySelector<HTMLTextAreaElement>("#pix-code");
    const copy = document.querySelector<HTMLButtonElement>("#copy");
    if (code && copy) offerCopying(code, copy);

    document.getElementById("print")?.addEventListener("click", () => print());

    const main = document.querySelector("main");
    if (main?.dataset["url"]) keepUpToDate(main, main.dataset["url"]);

    const form = document.querySelector<HTMLFormElement>("#pay");
    const bar = document.getElementById("chosen");
    if (form && bar) echoChoice(form, bar);
    skipToGateway(form, document.querySelector<HTMLAnchorElement>("#hosted"));
}

enhancePage();
