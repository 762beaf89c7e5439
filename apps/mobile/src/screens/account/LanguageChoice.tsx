import { useChangeProfileMutation } from "@boat-rental/api";
import type { Language } from "@boat-rental/core";
import { languageChosen, useAppDispatch } from "@boat-rental/redux";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ErrorNotice } from "../../components/ErrorNotice";
import { Choice } from "../../components/form/Choice";
import { Section } from "../../components/Section";
import { useFormat } from "../../hooks/useFormat";

/** Each in its own language, so that someone lost in the other one finds it. */
const OPTIONS = [
    { value: "pt-BR", label: "Português" },
    { value: "en", label: "English" },
] as const;

/** The screens change at once. The server is told too, for mail. */
export function LanguageChoice(): ReactElement {
    const { t } = useTranslation();
    const { language } = useFormat();
    const dispatch = useAppDispatch();
    const [changeProfile, { error }] = useChangeProfileMutation();
    const choose = (language: Language): void => {
        dispatch(languageChosen(language));
        void changeProfile({ body: { language } });
    };

    return (
        <Section title={t("profile.language")} hint={t("profile.languageHint")}>
            <Choice label={t("profile.language")} hideLabel options={OPTIONS} value={language} onChange={choose} />
            <ErrorNotice error={error} onRetry={() => choose(language)} />
        </Section>
    );
}
