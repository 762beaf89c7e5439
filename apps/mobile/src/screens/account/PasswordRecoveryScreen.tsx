import { useRequestRecoveryMutation } from "@boat-rental/api";
import { yupResolver } from "@hookform/resolvers/yup";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { object } from "yup";
import { Button } from "../../components/Button";
import { accountEmailRule } from "../../components/form/person-rules";
import { Notice } from "../../components/Notice";
import { useSubmit } from "../../hooks/useSubmit";
import type { RouteProps } from "../../navigation/types";
import { FormScreen } from "../../components/form/FormScreen";
import { PersonField } from "../../components/form/person-fields";
import { HelpContact } from "./HelpContact";

const resolver = yupResolver(object({ email: accountEmailRule }));

export function PasswordRecoveryScreen({ route, navigation }: RouteProps<"PasswordRecovery">): ReactElement {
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
            <PersonField control={form.control} name="email" onSubmitEditing={submission.submit} />
            {isSuccess && (
                <Notice tone="paid" text={t("recovery.sent", { email: originalArgs?.body.email.trim() })} announce />
            )}
            <HelpContact />
            {!navigation.canGoBack() && (
                <Button kind="text" label={t("recovery.backToSignIn")} onPress={() => navigation.replace("SignIn")} />
            )}
        </FormScreen>
    );
}
