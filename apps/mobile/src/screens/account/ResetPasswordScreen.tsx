import {
    toApiError,
    useCheckRecoveryLinkMutation,
    useLogInMutation,
    useResetPasswordMutation,
    type RecoveryLink,
} from "@boat-rental/api";
import { signedIn, signedOut, useAppDispatch } from "@boat-rental/redux";
import { yupResolver } from "@hookform/resolvers/yup";
import { useNavigation, useNavigationState, StackActions } from "@react-navigation/native";
import { useCallback, useEffect, useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { object, string } from "yup";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { FormScreen } from "../../components/form/FormScreen";
import { NewPasswordField, PersonField } from "../../components/form/person-fields";
import { personRules } from "../../components/form/person-rules";
import { ErrorState, LoadingState } from "../../components/QueryView";
import { Screen } from "../../components/Screen";
import { useNotify } from "../../components/SnackbarHost";
import { useSubmit } from "../../hooks/useSubmit";
import type { RouteProps } from "../../navigation/types";

const resolver = yupResolver(object({ password: personRules.password, cpf: string().defined() }));

function isDeadLink(error: unknown): boolean {
    const { code, fields } = toApiError(error);
    return code === "recovery_link_dead" || Boolean(fields?.["token"]);
}

function DeadLink(): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Screen title={t("recovery.title")}>
            <EmptyState icon="link-off" title={t("recovery.deadTitle")} text={t("recovery.deadText")}>
                <Button
                    kind="main"
                    label={t("recovery.askAgain")}
                    onPress={() => navigation.dispatch(StackActions.replace("PasswordRecovery"))}
                />
            </EmptyState>
        </Screen>
    );
}

function ResetForm({ token, link: { email, needsCpf } }: { token: string; link: RecoveryLink }): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const notify = useNotify();
    const [resetPassword] = useResetPasswordMutation();
    const [logIn] = useLogInMutation();
    const [done, setDone] = useState(false);
    const form = useForm({ resolver, defaultValues: { password: "", cpf: "" } });
    const submission = useSubmit(form, async ({ password, cpf }) => {
        // The reset ends this device's session too, and learning of that would cut off its answer.
        dispatch(signedOut());
        const reset = await resetPassword({ body: { token, password, cpf: cpf || undefined } });
        // An answer that was lost, now or on an earlier try, may have set the password all the same.
        const mayBeSet = reset.error && toApiError(reset.error).status !== 422;
        const session = mayBeSet ? (await logIn({ body: { email, password } })).data : reset.data;
        if (!session) throw reset.error;
        dispatch(signedIn(session));
        notify(t("profile.passwordSaved"));
        setDone(true);
    });

    // The tabs exist only once the navigator has rendered with the new session.
    const hasTabs = useNavigationState((state) => state.routeNames.includes("Tabs"));
    useEffect(() => {
        if (done && hasTabs) navigation.reset({ routes: [{ name: "Tabs" }] });
    }, [done, hasTabs, navigation]);

    if (isDeadLink(submission.error)) return <DeadLink />;
    return (
        <FormScreen title={t("recovery.title")} action={t("recovery.saveAndEnter")} submission={submission}>
            <Text variant="bodyLarge">{t("recovery.choose", { email })}</Text>
            {needsCpf && <PersonField control={form.control} name="cpf" hint={t("recovery.cpfHint")} />}
            <NewPasswordField control={form.control} onSubmitEditing={submission.submit} />
        </FormScreen>
    );
}

/** Opened by the link in a recovery letter, whoever is signed in on this device. */
export function ResetPasswordScreen({ route }: RouteProps<"ResetPassword">): ReactElement {
    const { t } = useTranslation();
    const token = route.params?.token ?? "";
    const [checkLink] = useCheckRecoveryLinkMutation();
    // Kept here, since signing out empties the cache of answers.
    const [checked, setChecked] = useState<{ data?: RecoveryLink; error?: unknown }>({});
    const check = useCallback(() => void checkLink({ body: { token } }).then(setChecked), [checkLink, token]);
    useEffect(check, [check]);

    if (checked.data) return <ResetForm key={token} token={token} link={checked.data} />;
    if (isDeadLink(checked.error)) return <DeadLink />;
    return (
        <Screen title={t("recovery.title")}>
            {checked.error ? <ErrorState error={checked.error} onRetry={check} /> : <LoadingState />}
        </Screen>
    );
}
