// An entry point of its own, so that the app can load this large library only when a form needs it.
import { parsePhoneNumberFromString } from "libphonenumber-js/mobile";
import { withoutInvisibles } from "./typed-input";

/** A Brazilian mobile number, as E.164, or null when it is not one. */
export function readMobile(typed: string): string | null {
    const phone = parsePhoneNumberFromString(withoutInvisibles(typed), "BR");
    const hasNinthDigit = phone?.nationalNumber.length === 11;
    return phone?.country === "BR" && hasNinthDigit && phone.isValid() ? phone.number : null;
}
