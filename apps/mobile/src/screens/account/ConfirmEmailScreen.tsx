import {
    useConfirmEmailMutation,
    useDropPendingEmailMutation,
    useGetMeQuery,
    useResendEmailCodeMutation,
} from "@boat-rental/api";
import { emailToConfirm, readMailedCode } from "@boat-rental/core";
import { selectUser, useAppSelector } from "@boat-rental/redux";
import { yupResolver } from "@hookform/resolvers/yup";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { object } from "yup";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { ErrorNotice } from "../../components/ErrorNotice";
import { FormScreen } from "../../components/form/FormScreen";
import { codeInput } from "../../components/form/person-inputs";
import { readableBy } from "../../components/form/person-rules";
import { FormTextField } from "../../components/form/TextField";
import { Screen } from "../../components/Screen";
import { useNotify } from "../../components/SnackbarHost";
import { useSubmit } from "../../hooks/useSubmit";
import type { RouteProps } from "../../navigation/types";

const resolver = yupResolver(object({ code: readableBy(readMailedCode, "invalid_code") }));

export function ConfirmEmailScreen({ navigation }: RouteProps<"ConfirmEmail">): ReactElement {
    const { t } = useTranslation();
    const notify = useNotify();
    // Read again after each try, so that a confirmation whose answer was lost still shows.
    useGetMeQuery();
    const user = useAppSelector(selectUser);
    const [confirmEmail] = useConfirmEmailMutation();
    const [resend, resending] = useResendEmailCodeMutation();
    const [keepEmail, keeping] = useDropPendingEmailMutation();
    const form = useForm({ resolver, defaultValues: { code: "" } });
    const submission = useSubmit(form, (body) => confirmEmail({ body }).unwrap());
    const email = emailToConfirm(user);
    const meant = user?.suggestedEmail;

    if (!email) {
        return (
            <Screen title={t("emailCode.title")}>
                <EmptyState
                    icon="email-check-outline"
                    title={t("emailCode.done")}
                    text={t("emailCode.doneText", { email: user?.email })}
                >
                    <Button kind="main" label={t("emailCode.carryOn")} onPress={navigation.goBack} />
                </EmptyState>
            </Screen>
        );
    }
    return (
        <FormScreen title={t("emailCode.title")} action={t("emailCode.confirm")} submission={submission}>
            <Text variant="bodyLarge">{t("emailCode.intro", { email })}</Text>
            <FormTextField
                control={form.control}
                name="code"
                label={t("emailCode.code")}
                {...codeInput}
                enterKeyHint="go"
                onSubmitEditing={submission.submit}
            />
            <Button
                icon="email-sync-outline"
                label={t("emailCode.resend")}
                loading={resending.isLoading}
                onPress={() => void resend().then(({ data }) => data && notify(t("emailCode.resent")))}
            />
            <ErrorNotice error={resending.error ?? keeping.error} />
            <Button
                kind={meant ? "tonal" : "text"}
                label={meant ? t("person.didYouMean", { email: meant }) : t("emailCode.wrongAddress")}
                onPress={() => navigation.navigate("ChangeEmail", meant ? { email: meant } : undefined)}
            />
            {user?.pendingEmail && (
                <Button
                    kind="text"
                    label={t("emailCode.keep", { email: user.email })}
                    loading={keeping.isLoading}
                    onPress={() => void keepEmail()}
                />
            )}
        </FormScreen>
    );
}
