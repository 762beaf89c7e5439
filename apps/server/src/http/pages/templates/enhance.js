// Conveniences only: every page works without this file.
const main = document.querySelector("main");

for (const element of document.querySelectorAll("#copy, .scripted")) element.hidden = false;

const code = document.getElementById("pix-code");
code?.addEventListener("focus", () => code.select());

const copy = document.getElementById("copy");
copy?.addEventListener("click", async () => {
    code.select();
    // Browsers inside chat apps often withhold the clipboard API.
    const copied = await (navigator.clipboard?.writeText(code.value) ?? Promise.reject()).then(
        () => true,
        () => document.execCommand("copy")
    );
    copy.textContent = copied ? copy.dataset.done : copy.dataset.failed;
    copy.classList.toggle("check", copied);
});

// A new state gets a new page. Otherwise only the live parts change, so a selection or typed text stays.
async function catchUp() {
    if (document.hidden) return;
    const response = await fetch(main.dataset.url).catch(() => null);
    if (!response?.ok) return;
    const fresh = new DOMParser().parseFromString(await response.text(), "text/html");
    if (fresh.querySelector("main").dataset.state !== main.dataset.state) return location.replace(main.dataset.url);
    for (const part of main.querySelectorAll("[data-live]")) {
        const next = fresh.getElementById(part.id);
        if (next && !next.isEqualNode(part)) part.replaceWith(next);
    }
}

if (main.dataset.url) {
    setInterval(catchUp, main.dataset.seconds * 1000);
    document.addEventListener("visibilitychange", catchUp);
}

// The bar stays in view while the form scrolls away, so it repeats what is chosen there.
const form = document.getElementById("pay");
const chosen = document.getElementById("chosen");
function showChoice() {
    const checked = [...form.querySelectorAll(":checked")];
    const input = form.elements.method.value === "pix" ? checked[0] : checked.at(-1);
    chosen.textContent = input.closest("label").querySelector("b").textContent;
}
if (chosen) {
    showChoice();
    form.addEventListener("change", showChoice);
}

// The server never shows a payer's name on a link that others hold, so the tab keeps it for a retry.
const payerName = form?.elements.payerName;
if (payerName) payerName.value ||= sessionStorage.getItem("payer-name") ?? "";

form?.addEventListener("submit", () => {
    if (payerName) sessionStorage.setItem("payer-name", payerName.value);
    sessionStorage.setItem("just-submitted", "yes");
});

// Straight after the form, go on to the gateway. Coming back from there must not bounce.
const hosted = document.getElementById("hosted");
if (hosted && sessionStorage.getItem("just-submitted")) location.replace(hosted.href);
sessionStorage.removeItem("just-submitted");
