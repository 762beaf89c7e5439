import { useChangeEmailMutation } from "@boat-rental/api";
import { yupResolver } from "@hookform/resolvers/yup";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { personInputs } from "../../components/form/person-inputs";
import { personRules } from "../../components/form/person-rules";
import { FormTextField } from "../../components/form/TextField";
import { GuardedForm, proofRules } from "./GuardedForm";

const resolver = yupResolver(object({ email: personRules.email, ...proofRules }));

export function ChangeEmailScreen(): ReactElement {
    const { t } = useTranslation();
    const [changeEmail] = useChangeEmailMutation();
    const form = useForm({ resolver, defaultValues: { email: "", currentPassword: "" } });

    return (
        <GuardedForm
            title={t("profile.changeEmail")}
            form={form}
            save={(body) => changeEmail({ body }).unwrap()}
            savedMessage={t("profile.emailSaved")}
        >
            <FormTextField
                control={form.control}
                name="email"
                label={t("profile.newEmail")}
                hint={t("profile.newEmailHint")}
                {...personInputs.email}
            />
        </GuardedForm>
    );
}
