import * as core from "@boat-rental/core";
import { catalogues } from "@boat-rental/translations";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

export function deviceLanguage(): core.Language {
    return getLocales()[0]?.languageCode === "en" ? "en" : "pt-BR";
}

/** Any text may quote a limit of the rules by its name, as in `{{MAX_SHARES}}`. */
const ruleLimits = Object.fromEntries(Object.entries(core).filter(([, value]) => typeof value === "number"));

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
    resources: catalogues,
    lng: deviceLanguage(),
    fallbackLng: "pt-BR",
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false, defaultVariables: ruleLimits },
});
