import { lazyScreens } from "../../navigation/lazy-screens";
import type { Routes } from "../../navigation/types";

export type SignedOutAccountParams = {
    PasswordRecovery: { email?: string } | undefined;
    ResetPassword: { token?: string } | undefined;
};

export type AccountParams = SignedOutAccountParams & {
    PersonalData: undefined;
    ChangeEmail: { email?: string } | undefined;
    ConfirmEmail: undefined;
    ChangePassword: undefined;
    BankDetails: undefined;
    Terms: undefined;
    DeleteData: undefined;
};

declare module "../../navigation/types" {
    interface AreaParams extends AccountParams {}
}

const screen = lazyScreens(() => import("./screens"), { preload: true });

export const ProfileTab = screen("ProfileTab");
export const TermsPage = screen("TermsScreen");

export const signedOutAccountRoutes: Routes<SignedOutAccountParams> = {
    PasswordRecovery: { component: screen("PasswordRecoveryScreen"), path: "password-recovery" },
    ResetPassword: { component: screen("ResetPasswordScreen"), path: "reset-password" },
};

export const accountRoutes: Routes<AccountParams> = {
    // A recovery link may be opened on a device that is still signed in.
    ...signedOutAccountRoutes,
    PersonalData: { component: screen("PersonalDataScreen"), path: "profile/personal-data" },
    ChangeEmail: { component: screen("ChangeEmailScreen"), path: "profile/email" },
    ConfirmEmail: { component: screen("ConfirmEmailScreen"), path: "profile/email/confirm" },
    ChangePassword: { component: screen("ChangePasswordScreen"), path: "profile/password" },
    BankDetails: { component: screen("BankDetailsScreen"), path: "profile/bank-details" },
    Terms: { component: TermsPage, path: "terms" },
    DeleteData: { component: screen("DeleteDataScreen"), path: "profile/delete" },
};
