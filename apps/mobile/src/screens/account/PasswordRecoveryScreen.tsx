import { useRequestRecoveryMutation } from "@boat-rental/api";
import { yupResolver } from "@hookform/resolvers/yup";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { object } from "yup";
import { personInputs } from "../../components/form/person-inputs";
import { personRules } from "../../components/form/person-rules";
import { FormTextField } from "../../components/form/TextField";
import { Notice } from "../../components/Notice";
import { useSubmit } from "../../hooks/useSubmit";
import type { RouteProps } from "../../navigation/types";
import { FormScreen } from "./FormScreen";

const resolver = yupResolver(object({ email: personRules.email }));

export function PasswordRecoveryScreen({ route }: RouteProps<"PasswordRecovery">): ReactElement {
    const { t } = useTranslation();
    const [requestRecovery, { isSuccess, originalArgs }] = useRequestRecoveryMutation();
    const form = useForm({ resolver, defaultValues: { email: route.params?.email ?? "" } });
    const submission = useSubmit(form, (body) => requestRecovery({ body }).unwrap());

    return (
        <FormScreen
            title={t("recovery.title")}
            action={t(isSuccess ? "recovery.sendAgain" : "recovery.send")}
            submission={submission}
        >
            <Text variant="bodyLarge">{t("recovery.intro")}</Text>
            <FormTextField
                control={form.control}
                name="email"
                label={t("person.email")}
                {...personInputs.email}
                enterKeyHint="send"
                onSubmitEditing={submission.submit}
            />
            {isSuccess && (
                <Notice tone="paid" text={t("recovery.sent", { email: originalArgs?.body.email.trim() })} announce />
            )}
        </FormScreen>
    );
}
