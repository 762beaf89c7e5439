import { useChangePasswordMutation } from "@boat-rental/api";
import { yupResolver } from "@hookform/resolvers/yup";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { personRules } from "../../components/form/person-rules";
import { FormTextField } from "../../components/form/TextField";
import { GuardedForm, proofRules } from "./GuardedForm";

const resolver = yupResolver(object({ password: personRules.password, ...proofRules }));

export function ChangePasswordScreen(): ReactElement {
    const { t } = useTranslation();
    const [changePassword] = useChangePasswordMutation();
    const form = useForm({ resolver, defaultValues: { password: "", currentPassword: "" } });

    return (
        <GuardedForm
            title={t("person.password")}
            form={form}
            save={(body) => changePassword({ body }).unwrap()}
            savedMessage={t("profile.passwordSaved")}
        >
            <FormTextField
                control={form.control}
                name="password"
                label={t("profile.newPassword")}
                hint={t("person.passwordHint")}
                password
                autoComplete="new-password"
            />
        </GuardedForm>
    );
}
