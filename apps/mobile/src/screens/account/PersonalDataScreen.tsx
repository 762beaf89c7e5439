import { useChangeProfileMutation, useGetMeQuery } from "@boat-rental/api";
import { formatCpf, formatMobile } from "@boat-rental/core";
import { selectUser, useAppSelector } from "@boat-rental/redux";
import { yupResolver } from "@hookform/resolvers/yup";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { DiscardGuard } from "../../components/DiscardGuard";
import { personRules } from "../../components/form/person-rules";
import { InfoRow } from "../../components/InfoRow";
import { useSubmit } from "../../hooks/useSubmit";
import { FormScreen } from "../../components/form/FormScreen";
import { useBackToProfile } from "./useBackToProfile";
import { PersonField } from "../../components/form/person-fields";

const FIELDS = ["name", "phone"] as const;
const resolver = yupResolver(object(personRules).pick(FIELDS));

export function PersonalDataScreen(): ReactElement {
    const { t } = useTranslation();
    useGetMeQuery();
    const { name = "", phone = "", cpf = "" } = useAppSelector(selectUser) ?? {};
    const backToProfile = useBackToProfile();
    const [changeProfile] = useChangeProfileMutation();
    const form = useForm({
        resolver,
        values: { name, phone: formatMobile(phone) },
        resetOptions: { keepDirtyValues: true },
    });
    const { dirtyFields } = form.formState;
    const submission = useSubmit(form, async (values) => {
        // Another device may have changed the rest meanwhile.
        const body = Object.fromEntries(
            FIELDS.filter((field) => dirtyFields[field]).map((field) => [field, values[field]])
        );
        await changeProfile({ body }).unwrap();
        backToProfile(t("profile.personalDataSaved"));
    });

    return (
        <FormScreen title={t("profile.personalData")} action={t("profile.save")} submission={submission}>
            {FIELDS.map((field) => (
                <PersonField key={field} control={form.control} name={field} />
            ))}
            <InfoRow
                icon="card-account-details-outline"
                title={`${t("person.cpf")} ${formatCpf(cpf)}`}
                detail={t("profile.cpfFixed")}
            />
            <DiscardGuard when={form.formState.isDirty} />
        </FormScreen>
    );
}
