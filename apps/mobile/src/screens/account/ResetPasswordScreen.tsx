import { toApiError, useResetPasswordMutation } from "@boat-rental/api";
import { signedIn, signedOut, useAppDispatch } from "@boat-rental/redux";
import { yupResolver } from "@hookform/resolvers/yup";
import { useNavigationState } from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { personRules } from "../../components/form/person-rules";
import { Screen } from "../../components/Screen";
import { useNotify } from "../../components/SnackbarHost";
import { useSubmit } from "../../hooks/useSubmit";
import type { RouteProps } from "../../navigation/types";
import { FormScreen } from "../../components/form/FormScreen";
import { NewPasswordField } from "../../components/form/person-fields";

const resolver = yupResolver(object({ password: personRules.password }));

/** Opened by the link in a recovery letter, whoever is signed in on this device. */
export function ResetPasswordScreen({ route, navigation }: RouteProps<"ResetPassword">): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const notify = useNotify();
    const token = route.params?.token ?? "";
    const [resetPassword] = useResetPasswordMutation();
    const [done, setDone] = useState(false);
    const form = useForm({ resolver, defaultValues: { password: "" } });
    const submission = useSubmit(form, async ({ password }) => {
        const session = await resetPassword({ body: { token, password } }).unwrap();
        dispatch(signedOut());
        dispatch(signedIn(session));
        notify(t("profile.passwordSaved"));
        setDone(true);
    });

    // The tabs exist only once the navigator has rendered with the new session.
    const hasTabs = useNavigationState((state) => state.routeNames.includes("Tabs"));
    useEffect(() => {
        if (done && hasTabs) navigation.reset({ routes: [{ name: "Tabs" }] });
    }, [done, hasTabs, navigation]);

    const { code, fields } = toApiError(submission.error);
    if (!token || code === "recovery_link_dead" || fields?.["token"]) {
        return (
            <Screen title={t("recovery.title")}>
                <EmptyState icon="link-off" title={t("recovery.deadTitle")} text={t("recovery.deadText")}>
                    <Button
                        kind="main"
                        label={t("recovery.askAgain")}
                        onPress={() => navigation.replace("PasswordRecovery")}
                    />
                </EmptyState>
            </Screen>
        );
    }
    return (
        <FormScreen title={t("recovery.title")} action={t("recovery.saveAndEnter")} submission={submission}>
            <NewPasswordField control={form.control} onSubmitEditing={submission.submit} />
        </FormScreen>
    );
}
