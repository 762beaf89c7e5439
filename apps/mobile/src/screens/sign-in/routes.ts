import type { Routes } from "../../navigation/types";
import { TermsPage } from "../account/routes";
import { SignInScreen } from "./SignInScreen";
import { SignUpScreen } from "./SignUpScreen";

export type SignInParams = { SignIn: undefined; SignUp: undefined; SignUpTerms: undefined };

declare module "../../navigation/types" {
    interface AreaParams extends SignInParams {}
}

export const signInRoutes: Routes<SignInParams> = {
    SignIn: { component: SignInScreen, path: "sign-in" },
    SignUp: { component: SignUpScreen, path: "sign-up" },
    SignUpTerms: { component: TermsPage, path: "sign-up/terms" },
};
