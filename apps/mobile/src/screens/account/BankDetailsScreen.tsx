import { useChangeBankDetailsMutation, useGetBankDetailsQuery, type BankDetails } from "@boat-rental/api";
import { readAccountNumber, readBranch } from "@boat-rental/core";
import { readPixKey } from "@boat-rental/core/pix-key";
import { selectUser, useAppSelector } from "@boat-rental/redux";
import { yupResolver } from "@hookform/resolvers/yup";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { TextInputProps } from "react-native";
import { object, string } from "yup";
import { personInputs } from "../../components/form/person-inputs";
import { personRules, readableBy } from "../../components/form/person-rules";
import { FormTextField } from "../../components/form/TextField";
import { QueryPlaceholder } from "../../components/QueryView";
import { QuietText } from "../../components/QuietText";
import { Screen } from "../../components/Screen";
import { GuardedForm } from "./GuardedForm";
import { NO_PROOF, proofRules } from "./ProofFields";
import { useBackToProfile } from "./useBackToProfile";

const resolver = yupResolver(
    object({
        holderName: personRules.name,
        bankName: personRules.name,
        branch: readableBy(readBranch, "invalid_branch"),
        accountNumber: readableBy(readAccountNumber, "invalid_account_number"),
        pixKey: string()
            .trim()
            .defined()
            .test("invalid_pix_key", "invalid_pix_key", (key) => !key || readPixKey(key) !== null),
        ...proofRules,
    })
);

// A check digit may be a letter, which a number pad lacks.
const numbers: TextInputProps = { keyboardType: "numbers-and-punctuation", autoCorrect: false };
const INPUTS: [keyof BankDetails, TextInputProps][] = [
    ["holderName", personInputs.name],
    ["bankName", { autoCapitalize: "words" }],
    ["branch", numbers],
    ["accountNumber", numbers],
    ["pixKey", { autoCapitalize: "none", autoCorrect: false }],
];

function BankDetailsForm({ saved }: { saved: BankDetails | null }): ReactElement {
    const { t } = useTranslation();
    const backToProfile = useBackToProfile();
    const holderName = useAppSelector(selectUser)?.name ?? "";
    const [changeBankDetails] = useChangeBankDetailsMutation();
    const blank = { holderName, bankName: "", branch: "", accountNumber: "", ...NO_PROOF };
    const form = useForm({ resolver, defaultValues: { ...blank, ...saved, pixKey: saved?.pixKey ?? "" } });

    return (
        <GuardedForm
            title={t("bankDetails.title")}
            form={form}
            save={(body) => changeBankDetails({ body }).unwrap()}
            onSaved={() => backToProfile(t("bankDetails.saved"))}
        >
            <QuietText>{t("bankDetails.intro")}</QuietText>
            {INPUTS.map(([name, input]) => (
                <FormTextField
                    key={name}
                    control={form.control}
                    name={name}
                    label={t(`bankDetails.${name}`)}
                    {...input}
                />
            ))}
        </GuardedForm>
    );
}

export function BankDetailsScreen(): ReactElement {
    const { t } = useTranslation();
    const query = useGetBankDetailsQuery();
    const saved = query.currentData?.bankDetails;
    // The key restarts a form that began from a stale answer.
    if (saved !== undefined) return <BankDetailsForm key={JSON.stringify(saved)} saved={saved} />;
    return (
        <Screen title={t("bankDetails.title")}>
            <QueryPlaceholder query={query} />
        </Screen>
    );
}
