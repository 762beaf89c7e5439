// Conveniences only: every page works without this file.
const LEAVING_FOR_CARD = "leaving-for-card";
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

// Straight after the form, go on to the gateway. Coming back from there must not bounce.
document.getElementById("pay")?.addEventListener("submit", () => sessionStorage.setItem(LEAVING_FOR_CARD, "yes"));
const hosted = document.getElementById("hosted");
const justSubmitted = sessionStorage.getItem(LEAVING_FOR_CARD);
sessionStorage.removeItem(LEAVING_FOR_CARD);
if (hosted && justSubmitted) location.replace(hosted.href);
