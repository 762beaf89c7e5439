import * as core from "@boat-rental/core";
import { catalogues, loadEnglish } from "@boat-rental/translations";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { Platform } from "react-native";

export function deviceLanguage(): core.Language {
    return getLocales()[0]?.languageCode === "en" ? "en" : "pt-BR";
}

/** Any text may quote a limit of the rules by its name, as in `{{MAX_SHARES}}`. */
const ruleLimits = Object.fromEntries(Object.entries(core).filter(([, value]) => typeof value === "number"));

const i18n = createInstance();

void i18n.use(initReactI18next).init({
    // i18next reads this very object, so it finds English there once that has been loaded.
    resources: catalogues,
    lng: "pt-BR",
    fallbackLng: "pt-BR",
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false, defaultVariables: ruleLimits },
});

let wanted: core.Language;

/** While English cannot be downloaded, the app stays in Portuguese. */
export async function speak(language: core.Language): Promise<void> {
    wanted = language;
    const isAtHand =
        language !== "en" ||
        (await loadEnglish().then(
            () => true,
            () => false
        ));
    if (!isAtHand || language !== wanted || language === i18n.language) return;
    await i18n.changeLanguage(language);
    if (Platform.OS === "web") document.documentElement.lang = language;
}
