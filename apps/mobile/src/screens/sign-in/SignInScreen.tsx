import { useLogInMutation } from "@boat-rental/api";
import {
    selectAccountWasDeleted,
    selectDeviceTokens,
    selectSessionWasRejected,
    signedIn,
    useAppDispatch,
    useAppSelector,
} from "@boat-rental/redux";
import { yupResolver } from "@hookform/resolvers/yup";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text } from "react-native-paper";
import { object, string } from "yup";
import welcome from "../../../assets/welcome.webp";
import { Button } from "../../components/Button";
import { ErrorNotice } from "../../components/ErrorNotice";
import { personInputs } from "../../components/form/person-inputs";
import { accountEmailRule } from "../../components/form/person-rules";
import { FormTextField } from "../../components/form/TextField";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { useSubmit } from "../../hooks/useSubmit";
import type { RouteProps } from "../../navigation/types";
import { space, useAppTheme } from "../../theme";
import { SignInExtras } from "../account/SignInExtras";
import { AwaitedBooking } from "../explore/arrival/AwaitedBooking";
import { DemoAccounts } from "./DemoAccounts";

const resolver = yupResolver(object({ email: accountEmailRule, password: string().required("required") }));

export function SignInScreen({ navigation }: RouteProps<"SignIn">): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    // On a low window the picture gives way, so that Create account is in view.
    const pictureHeight = Math.min(240, Math.max(148, useWindowDimensions().height - 600));
    const dispatch = useAppDispatch();
    const sessionEnded = useAppSelector(selectSessionWasRejected);
    const accountDeleted = useAppSelector(selectAccountWasDeleted);
    const deviceTokens = useAppSelector(selectDeviceTokens);
    const [logIn] = useLogInMutation();
    const form = useForm({ resolver, defaultValues: { email: "", password: "" } });
    const email = useWatch({ control: form.control, name: "email" });
    const { submit, submitting, error } = useSubmit(form, async (credentials) => {
        dispatch(signedIn(await logIn({ body: { ...credentials, deviceTokens } }).unwrap()));
    });

    return (
        <Screen title={t("signIn.title")} headerless layout="edge">
            <Image
                source={welcome}
                accessibilityLabel=""
                contentPosition={{ left: "50%", top: "75%" }}
                style={{ height: pictureHeight }}
            />
            <View style={[styles.band, { backgroundColor: colors.band }]}>
                <Text role="heading" variant="headlineLarge" style={{ color: colors.onBand }}>
                    A Bordo
                </Text>
                <Text variant="bodyLarge" style={{ color: colors.onBand }}>
                    {t("signIn.tagline")}
                </Text>
            </View>
            <View style={styles.form}>
                <AwaitedBooking />
                {accountDeleted && <Notice tone="paid" text={t("deletion.done")} announce />}
                {sessionEnded && <Notice text={t("signIn.sessionEnded")} announce />}
                <FormTextField
                    control={form.control}
                    name="email"
                    label={t("person.email")}
                    {...personInputs.email}
                    enterKeyHint="next"
                    onSubmitEditing={() => form.setFocus("password")}
                />
                <FormTextField
                    control={form.control}
                    name="password"
                    label={t("person.password")}
                    password
                    autoComplete="current-password"
                    enterKeyHint="go"
                    onSubmitEditing={submit}
                />
                <ErrorNotice error={error} onRetry={submit} />
                <Button kind="main" label={t("signIn.title")} loading={submitting} onPress={submit} />
                <Button label={t("signIn.createAccount")} onPress={() => navigation.navigate("SignUp")} />
                <DemoAccounts
                    onPick={(account) => {
                        form.reset(account);
                        submit();
                    }}
                />
                <SignInExtras email={email} />
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    band: { gap: space.xs, padding: space.lg },
    form: { gap: space.lg, padding: space.lg, paddingTop: space.xl },
});
