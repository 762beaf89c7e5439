// An entry point of its own, so that only the form that asks for a key loads its tables.
import { getPixKeyInfo } from "@brazilian-utils/brazilian-utils/get-pix-key-info";
import { withoutInvisibles } from "./typed-input";

/** A CPF, CNPJ, mobile, e-mail or random key in the form that banks take, or null when it is none of them. */
export function readPixKey(typed: string): string | null {
    const text = withoutInvisibles(typed).replace(/^[a-z -]+:\s*/i, "");
    const bare = text
        .replace(/[\s\p{P}]/gu, "")
        .replace(/^0(\d{2})(9\d{8})$/, "($1) $2")
        .replace(/^(\w{8})(\w{4})(\w{4})(\w{4})(\w{12})$/, "$1-$2-$3-$4-$5");
    // Punctuation tells a mobile from a CPF with the same digits, so it is dropped only when it fits neither.
    return (getPixKeyInfo(text) ?? getPixKeyInfo(bare))?.value ?? null;
}
