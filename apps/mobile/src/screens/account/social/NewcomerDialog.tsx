import { useRegisterSociallyMutation } from "@boat-rental/api";
import { signedIn, useAppDispatch } from "@boat-rental/redux";
import { yupResolver } from "@hookform/resolvers/yup";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { personRules } from "../../../components/form/person-rules";
import { useFormat } from "../../../hooks/useFormat";
import { useSubmit } from "../../../hooks/useSubmit";
import type { SocialTicket } from "./provider-types";
import { PersonField } from "../../../components/form/person-fields";

export interface Newcomer {
    name: string;
    email: string;
    social: SocialTicket;
}

const FIELDS = ["name", "cpf", "phone"] as const;
const resolver = yupResolver(object(personRules).pick(FIELDS));

/** A dialog and not a screen, since a screen's params would put the ticket in the web address. */
export function NewcomerDialog({ newcomer }: { newcomer: Newcomer }): ReactElement {
    const { t } = useTranslation();
    const { language } = useFormat();
    const dispatch = useAppDispatch();
    const [register] = useRegisterSociallyMutation();
    // Closing only hides it, so what was typed is still there when the same person is back from the provider.
    const [dismissed, setDismissed] = useState<Newcomer>();
    const form = useForm({ resolver, mode: "onTouched", defaultValues: { name: newcomer.name, cpf: "", phone: "" } });
    const { submit, submitting, error } = useSubmit(form, async (values) => {
        dispatch(signedIn(await register({ body: { ...values, language, social: newcomer.social } }).unwrap()));
    });

    return (
        <ConfirmDialog
            visible={dismissed !== newcomer}
            title={t("social.newcomerTitle")}
            text={t("social.newcomerText", { email: newcomer.email })}
            confirmLabel={t("signIn.createAccount")}
            loading={submitting}
            error={error}
            onConfirm={submit}
            onDismiss={() => setDismissed(newcomer)}
        >
            {FIELDS.map((name) => (
                <PersonField key={name} control={form.control} name={name} />
            ))}
        </ConfirmDialog>
    );
}
