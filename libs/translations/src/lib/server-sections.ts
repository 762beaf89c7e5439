/** The sections that only pages and mail use. The app's types refuse them, and its web build leaves them out. */
export type ServerSection = "pages" | "mail" | "sandbox" | `${string}${"Mail" | "Page" | "Pages"}`;

export function isServerSection(name: string): name is ServerSection {
    return /^(pages|mail|sandbox)$|(Mail|Pages?)$/.test(name);
}
