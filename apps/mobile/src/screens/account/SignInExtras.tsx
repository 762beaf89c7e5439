import { useFinishSocialSignInMutation } from "@boat-rental/api";
import { signedIn, useAppDispatch } from "@boat-rental/redux";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { NewcomerDialog, type Newcomer } from "./social/NewcomerDialog";
import type { SocialTicket } from "./social/provider-types";
import { SocialButton } from "./social/SocialButton";

/** Rendered under the sign-in form. `email` is what has been typed there. */
export function SignInExtras({ email }: { email: string }): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const [finish] = useFinishSocialSignInMutation();
    const [newcomer, setNewcomer] = useState<Newcomer>();

    const signInWith = async (social: SocialTicket): Promise<void> => {
        const outcome = await finish({ body: social }).unwrap();
        if (outcome.signedIn) dispatch(signedIn(outcome.signedIn));
        if (outcome.newcomer) setNewcomer({ ...outcome.newcomer, social });
    };

    return (
        <>
            <SocialButton purpose="sign_in" onTicket={signInWith} />
            <Button
                kind="text"
                label={t("recovery.forgot")}
                onPress={() => navigation.navigate("PasswordRecovery", email ? { email } : undefined)}
            />
            {newcomer && <NewcomerDialog key={newcomer.email} newcomer={newcomer} />}
        </>
    );
}
