import { useRegisterMutation } from "@boat-rental/api";
import { signedIn, useAppDispatch } from "@boat-rental/redux";
import { yupResolver } from "@hookform/resolvers/yup";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { Button } from "../../components/Button";
import { DiscardGuard } from "../../components/DiscardGuard";
import { FormScreen } from "../../components/form/FormScreen";
import { PersonField } from "../../components/form/person-fields";
import { personRules } from "../../components/form/person-rules";
import { FormTextField } from "../../components/form/TextField";
import { useFormat } from "../../hooks/useFormat";
import { useSubmit } from "../../hooks/useSubmit";

const resolver = yupResolver(object(personRules));
const NEXT_FIELD = { name: "cpf", cpf: "phone", phone: "email", email: "password" } as const;
const FIELDS = ["name", "cpf", "phone", "email"] as const;

export function SignUpScreen(): ReactElement {
    const { t } = useTranslation();
    const { language } = useFormat();
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const [register] = useRegisterMutation();
    const form = useForm({
        resolver,
        mode: "onTouched",
        defaultValues: { name: "", cpf: "", phone: "", email: "", password: "" },
    });
    const submission = useSubmit(form, async (values) => {
        dispatch(signedIn(await register({ body: { ...values, language } }).unwrap()));
    });

    return (
        <FormScreen title={t("signIn.createAccount")} action={t("signIn.createAccount")} submission={submission}>
            {FIELDS.map((name) => (
                <PersonField
                    key={name}
                    control={form.control}
                    name={name}
                    hint={name === "cpf" ? t("signIn.cpfHint") : undefined}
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
                onSubmitEditing={submission.submit}
            />
            <Button kind="text" label={t("signIn.readTerms")} onPress={() => navigation.navigate("SignUpTerms")} />
            <DiscardGuard when={form.formState.isDirty} />
        </FormScreen>
    );
}
