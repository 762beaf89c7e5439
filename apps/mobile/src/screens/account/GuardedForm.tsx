import type { ReactElement, ReactNode } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DiscardGuard } from "../../components/DiscardGuard";
import { FormScreen } from "../../components/form/FormScreen";
import { Section } from "../../components/Section";
import { ProofFields, useGuardedSubmit, type ProofValues, type Proven } from "./ProofFields";

interface GuardedFormProps<Values extends ProofValues> {
    title: string;
    form: UseFormReturn<Values, unknown, Values>;
    save: (body: Proven<Values>) => Promise<unknown>;
    onSaved: () => void;
    children: ReactNode;
}

/** A screen whose form asks for the sign-in again. */
export function GuardedForm<Values extends ProofValues>(props: GuardedFormProps<Values>): ReactElement {
    const { title, form, save, onSaved, children } = props;
    const { t } = useTranslation();
    const submission = useGuardedSubmit(form, (body) => save(body).then(onSaved));

    return (
        <FormScreen title={title} action={t("profile.save")} submission={submission}>
            {children}
            <Section title={t("profile.proofTitle")}>
                <ProofFields control={form.control} submission={submission} />
            </Section>
            <DiscardGuard when={form.formState.isDirty} />
        </FormScreen>
    );
}
