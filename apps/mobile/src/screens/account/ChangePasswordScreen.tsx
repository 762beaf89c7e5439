import { useChangePasswordMutation } from "@boat-rental/api";
import { yupResolver } from "@hookform/resolvers/yup";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { personRules } from "../../components/form/person-rules";
import { GuardedForm, proofRules } from "./GuardedForm";
import { NewPasswordField } from "../../components/form/person-fields";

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
            <NewPasswordField control={form.control} />
        </GuardedForm>
    );
}
