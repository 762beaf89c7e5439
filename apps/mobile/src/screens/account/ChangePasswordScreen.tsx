import { useChangePasswordMutation } from "@boat-rental/api";
import { yupResolver } from "@hookform/resolvers/yup";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { personRules } from "../../components/form/person-rules";
import { GuardedForm } from "./GuardedForm";
import { NO_PROOF, proofRules } from "./ProofFields";
import { useBackToProfile } from "./useBackToProfile";
import { NewPasswordField } from "../../components/form/person-fields";

const resolver = yupResolver(object({ password: personRules.password, ...proofRules }));

export function ChangePasswordScreen(): ReactElement {
    const { t } = useTranslation();
    const backToProfile = useBackToProfile();
    const [changePassword] = useChangePasswordMutation();
    const form = useForm({ resolver, defaultValues: { password: "", ...NO_PROOF } });

    return (
        <GuardedForm
            title={t("person.password")}
            form={form}
            save={(body) => changePassword({ body }).unwrap()}
            onSaved={() => backToProfile(t("profile.passwordSaved"))}
        >
            <NewPasswordField control={form.control} />
        </GuardedForm>
    );
}
