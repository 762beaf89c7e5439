import { useGetCapabilitiesQuery, useStartSocialSignInMutation } from "@boat-rental/api";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { openProvider } from "./open-provider";
import type { HandBack, SocialTicket } from "./provider-types";

interface SocialButtonProps {
    purpose: "sign_in" | "confirm";
    /** A rejection is shown under the button. */
    onTicket: (ticket: SocialTicket) => unknown;
}

/** Sends the person to the operator's sign-in provider. Without a provider it shows nothing. */
export function SocialButton({ purpose, onTicket }: SocialButtonProps): ReactElement | null {
    const { t } = useTranslation();
    const provider = useGetCapabilitiesQuery().data?.socialSignIn;
    const [start] = useStartSocialSignInMutation();
    const [stepsUnderWay, setStepsUnderWay] = useState(0);
    const [error, setError] = useState<unknown>(null);
    if (!provider) return null;

    const run = (step: () => unknown): void => {
        setError(null);
        setStepsUnderWay((count) => count + 1);
        void (async () => step())()
            .catch(setError)
            .finally(() => setStepsUnderWay((count) => count - 1));
    };
    const takeHandBack = (secret: string, { code, error }: HandBack): void => {
        if (typeof code === "string") run(() => onTicket({ secret, code }));
        else if (error !== "social_cancelled") setError({ status: null, code: "social_failed" });
    };
    const begin = (): void =>
        run(() => openProvider((client) => start({ body: { client, purpose } }).unwrap(), takeHandBack));

    return (
        <>
            <Button
                icon="login"
                label={t(`social.${purpose}`, { provider })}
                loading={stepsUnderWay > 0}
                onPress={begin}
            />
            <ErrorNotice error={error} />
        </>
    );
}
