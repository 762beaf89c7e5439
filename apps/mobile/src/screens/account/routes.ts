import type { Routes } from "../../navigation/types";
import { BankDetailsScreen } from "./BankDetailsScreen";
import { ChangeEmailScreen } from "./ChangeEmailScreen";
import { ChangePasswordScreen } from "./ChangePasswordScreen";
import { DeleteDataScreen } from "./DeleteDataScreen";
import { PasswordRecoveryScreen } from "./PasswordRecoveryScreen";
import { PersonalDataScreen } from "./PersonalDataScreen";
import { ResetPasswordScreen } from "./ResetPasswordScreen";
import { TermsScreen } from "./TermsScreen";

export { ProfileTab } from "./ProfileTab";

export type SignedOutAccountParams = {
    PasswordRecovery: { email?: string } | undefined;
    ResetPassword: { token?: string } | undefined;
};

export type AccountParams = SignedOutAccountParams & {
    PersonalData: undefined;
    ChangeEmail: undefined;
    ChangePassword: undefined;
    BankDetails: undefined;
    Terms: undefined;
    DeleteData: undefined;
};

export const signedOutAccountRoutes: Routes<SignedOutAccountParams> = {
    PasswordRecovery: { component: PasswordRecoveryScreen, path: "password-recovery" },
    ResetPassword: { component: ResetPasswordScreen, path: "reset-password" },
};

export const accountRoutes: Routes<AccountParams> = {
    // A recovery link may be opened on a device that is still signed in.
    ...signedOutAccountRoutes,
    PersonalData: { component: PersonalDataScreen, path: "profile/personal-data" },
    ChangeEmail: { component: ChangeEmailScreen, path: "profile/email" },
    ChangePassword: { component: ChangePasswordScreen, path: "profile/password" },
    BankDetails: { component: BankDetailsScreen, path: "profile/bank-details" },
    Terms: { component: TermsScreen, path: "terms" },
    DeleteData: { component: DeleteDataScreen, path: "profile/delete" },
};
