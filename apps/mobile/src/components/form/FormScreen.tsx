import type { ReactElement, ReactNode } from "react";
import { Button } from "../Button";
import { ErrorNotice } from "../ErrorNotice";
import { Screen } from "../Screen";
import type { Submission } from "../../hooks/useSubmit";

interface FormScreenProps {
    title: string;
    action: string;
    submission: Submission;
    children: ReactNode;
}

/** A screen that is one form, with its button and its failure in the footer. */
export function FormScreen({ title, action, submission, children }: FormScreenProps): ReactElement {
    const { submit, submitting, error } = submission;
    const footer = (
        <>
            <ErrorNotice error={error} onRetry={submit} />
            <Button kind="main" label={action} loading={submitting} onPress={submit} />
        </>
    );
    return (
        <Screen title={title} footer={footer}>
            {children}
        </Screen>
    );
}
