import { useChangeEmailMutation } from "@boat-rental/api";
import { yupResolver } from "@hookform/resolvers/yup";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { EmailSuggestion } from "../../components/form/EmailSuggestion";
import { personInputs } from "../../components/form/person-inputs";
import { personRules } from "../../components/form/person-rules";
import { FormTextField } from "../../components/form/TextField";
import type { RouteProps } from "../../navigation/types";
import { GuardedForm } from "./GuardedForm";
import { NO_PROOF, proofRules } from "./ProofFields";

const resolver = yupResolver(object({ email: personRules.email, ...proofRules }));

export function ChangeEmailScreen({ route, navigation }: RouteProps<"ChangeEmail">): ReactElement {
    const { t } = useTranslation();
    const [changeEmail] = useChangeEmailMutation();
    const form = useForm({ resolver, defaultValues: { email: route.params?.email ?? "", ...NO_PROOF } });

    return (
        <GuardedForm
            title={t("profile.changeEmail")}
            form={form}
            save={(body) => changeEmail({ body }).unwrap()}
            onSaved={() => navigation.popTo("ConfirmEmail")}
        >
            <FormTextField
                control={form.control}
                name="email"
                label={t("profile.newEmail")}
                hint={t("profile.newEmailHint")}
                {...personInputs.email}
            />
            <EmailSuggestion control={form.control} name="email" />
        </GuardedForm>
    );
}
