import { toApiError, useRequestProofCodeMutation } from "@boat-rental/api";
import { selectUser, useAppSelector } from "@boat-rental/redux";
import { useState, type ReactElement } from "react";
import { useWatch, type Control, type FieldPath, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { string } from "yup";
import { Button } from "../../components/Button";
import { ErrorNotice } from "../../components/ErrorNotice";
import { codeInput } from "../../components/form/person-inputs";
import { FormTextField } from "../../components/form/TextField";
import { Notice } from "../../components/Notice";
import { useSubmit, type Submission } from "../../hooks/useSubmit";
import type { SocialTicket } from "./social/provider-types";
import { SocialButton } from "./social/SocialButton";

// The sign-in, asked for again before a change that a borrowed phone must not be able to make.

export const NO_PROOF = { currentPassword: "", code: "" };
/** Part of every guarded form's schema. The server says which is required. */
export const proofRules = { currentPassword: string().defined(), code: string().defined() };

export type ProofValues = typeof NO_PROOF;
export type Proven<Values> = Omit<Values, "code"> & { code?: string; social?: SocialTicket };

const PROOF_MISSING = { status: 422, code: "confirm_first" };

interface GuardedSubmission extends Submission {
    social: SocialTicket | undefined;
    setSocial: (ticket: SocialTicket) => void;
}

export function useGuardedSubmit<Values extends ProofValues>(
    form: UseFormReturn<Values, unknown, Values>,
    send: (body: Proven<Values>) => Promise<unknown>
): GuardedSubmission {
    const hasPassword = useAppSelector(selectUser)?.hasPassword;
    const [social, setSocial] = useState<SocialTicket>();

    const submission = useSubmit(form, async (values) => {
        const code = social ? undefined : values.code || undefined;
        if (!hasPassword && !social && !code) throw PROOF_MISSING;
        await send({ ...values, code, social }).catch((error: unknown) => {
            if (toApiError(error).code.startsWith("social_")) setSocial(undefined);
            throw error;
        });
    });
    const code = useWatch({ control: form.control, name: "code" as FieldPath<Values> });
    const isAnswered = submission.error === PROOF_MISSING && (social ?? code);
    return { ...submission, error: isAnswered ? null : submission.error, social, setSocial };
}

interface ProofFieldsProps<Values extends ProofValues> {
    control: Control<Values, unknown, Values>;
    submission: GuardedSubmission;
}

/** The password or, for an account without one, the provider or a mailed code: not every provider can confirm. */
export function ProofFields<Values extends ProofValues>({
    control,
    submission,
}: ProofFieldsProps<Values>): ReactElement {
    const { t } = useTranslation();
    const user = useAppSelector(selectUser);
    const [requestCode, request] = useRequestProofCodeMutation();
    const [codeSent, setCodeSent] = useState(false);
    const lastField = { control, enterKeyHint: "go", onSubmitEditing: submission.submit } as const;

    if (user?.hasPassword) {
        const name = "currentPassword" as FieldPath<Values>;
        return (
            <FormTextField
                {...lastField}
                name={name}
                label={t("profile.currentPassword")}
                password
                autoComplete="current-password"
            />
        );
    }
    if (submission.social) return <Notice tone="paid" text={t("social.confirmed")} announce />;
    return (
        <>
            {codeSent ? (
                <FormTextField
                    {...lastField}
                    {...codeInput}
                    name={"code" as FieldPath<Values>}
                    label={t("emailCode.code")}
                    hint={t("emailCode.sentTo", { email: user?.email })}
                    autoFocus
                />
            ) : (
                <SocialButton purpose="confirm" onTicket={submission.setSocial} />
            )}
            <Button
                kind={codeSent ? "text" : "outlined"}
                icon="email-outline"
                label={t(codeSent ? "emailCode.resend" : "emailCode.confirmByCode")}
                loading={request.isLoading}
                onPress={() => void requestCode().then(({ data }) => data && setCodeSent(true))}
            />
            <ErrorNotice error={request.error} />
        </>
    );
}
