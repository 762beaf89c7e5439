import { toApiError } from "@boat-rental/api";
import { selectUser, useAppSelector } from "@boat-rental/redux";
import { useState, type ReactElement, type ReactNode } from "react";
import type { FieldPath, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { string } from "yup";
import { DiscardGuard } from "../../components/DiscardGuard";
import { FormTextField } from "../../components/form/TextField";
import { Notice } from "../../components/Notice";
import { Section } from "../../components/Section";
import { useSubmit } from "../../hooks/useSubmit";
import { FormScreen } from "../../components/form/FormScreen";
import type { SocialTicket } from "./social/provider-types";
import { SocialButton } from "./social/SocialButton";
import { useBackToProfile } from "./useBackToProfile";

/** Part of every guarded form's schema. The server says when it is required. */
export const proofRules = { currentPassword: string().defined() };

interface GuardedFormProps<Values extends { currentPassword: string }> {
    title: string;
    form: UseFormReturn<Values, unknown, Values>;
    save: (body: Values & { social?: SocialTicket }) => Promise<unknown>;
    savedMessage: string;
    children: ReactNode;
}

/** A form that asks for the sign-in again: the password or, for an account without one, the provider. */
export function GuardedForm<Values extends { currentPassword: string }>(props: GuardedFormProps<Values>): ReactElement {
    const { title, form, save, savedMessage, children } = props;
    const { t } = useTranslation();
    const backToProfile = useBackToProfile();
    const hasPassword = useAppSelector(selectUser)?.hasPassword;
    const [social, setSocial] = useState<SocialTicket>();

    const submission = useSubmit(form, async (values) => {
        if (!hasPassword && !social) throw { status: 422, code: "confirm_first" };
        try {
            await save({ ...values, social });
        } catch (error) {
            if (toApiError(error).code.startsWith("social_")) setSocial(undefined);
            throw error;
        }
        backToProfile(savedMessage);
    });

    return (
        <FormScreen title={title} action={t("profile.save")} submission={submission}>
            {children}
            <Section title={t("profile.proofTitle")}>
                {hasPassword && (
                    <FormTextField
                        control={form.control}
                        name={"currentPassword" as FieldPath<Values>}
                        label={t("profile.currentPassword")}
                        password
                        autoComplete="current-password"
                        enterKeyHint="go"
                        onSubmitEditing={submission.submit}
                    />
                )}
                {!hasPassword && !social && <SocialButton purpose="confirm" onTicket={setSocial} />}
                {social && <Notice tone="paid" text={t("social.confirmed")} announce />}
            </Section>
            <DiscardGuard when={form.formState.isDirty} />
        </FormScreen>
    );
}
