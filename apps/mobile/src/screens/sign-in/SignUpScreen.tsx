import { useRegisterMutation } from "@boat-rental/api";
import { signedIn, useAppDispatch } from "@boat-rental/redux";
import { yupResolver } from "@hookform/resolvers/yup";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { Button } from "../../components/Button";
import { DiscardGuard } from "../../components/DiscardGuard";
import { ErrorNotice } from "../../components/ErrorNotice";
import { personInputs } from "../../components/form/person-inputs";
import { personRules } from "../../components/form/person-rules";
import { FormTextField } from "../../components/form/TextField";
import { Screen } from "../../components/Screen";
import { useFormat } from "../../hooks/useFormat";
import { useSubmit } from "../../hooks/useSubmit";

const resolver = yupResolver(object(personRules));
const NEXT_FIELD = { name: "cpf", cpf: "phone", phone: "email", email: "password" } as const;
const FIELDS = ["name", "cpf", "phone", "email"] as const;

export function SignUpScreen(): ReactElement {
    const { t } = useTranslation();
    const { language } = useFormat();
    const dispatch = useAppDispatch();
    const [register] = useRegisterMutation();
    const form = useForm({
        resolver,
        mode: "onTouched",
        defaultValues: { name: "", cpf: "", phone: "", email: "", password: "" },
    });
    const { submit, submitting, error } = useSubmit(form, async (values) => {
        dispatch(signedIn(await register({ body: { ...values, language } }).unwrap()));
    });

    const footer = (
        <>
            <ErrorNotice error={error} onRetry={submit} />
            <Button kind="main" label={t("signIn.createAccount")} loading={submitting} onPress={submit} />
        </>
    );
    return (
        <Screen title={t("signIn.createAccount")} footer={footer}>
            {FIELDS.map((name) => (
                <FormTextField
                    key={name}
                    control={form.control}
                    name={name}
                    label={t(`person.${name}`)}
                    hint={name === "cpf" ? t("signIn.cpfHint") : undefined}
                    {...personInputs[name]}
                    enterKeyHint="next"
                    onSubmitEditing={() => form.setFocus(NEXT_FIELD[name])}
                />
            ))}
            <FormTextField
                control={form.control}
                name="password"
                label={t("person.password")}
                hint={t("person.passwordHint")}
                password
                autoComplete="new-password"
                enterKeyHint="go"
                onSubmitEditing={submit}
            />
            <DiscardGuard when={form.formState.isDirty} />
        </Screen>
    );
}
