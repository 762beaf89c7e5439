import { lazyScreens } from "../../navigation/lazy-screens";
import type { Routes } from "../../navigation/types";
import { TermsPage } from "../account/routes";

export type SignInParams = { SignIn: undefined; SignUp: undefined; SignUpTerms: undefined };

declare module "../../navigation/types" {
    interface AreaParams extends SignInParams {}
}

const screen = lazyScreens(() => import("./screens"), { preload: true });

export const loadSignIn = screen.load;

export const signInRoutes: Routes<SignInParams> = {
    SignIn: { component: screen("SignInScreen"), path: "sign-in" },
    SignUp: { component: screen("SignUpScreen"), path: "sign-up" },
    SignUpTerms: { component: TermsPage, path: "sign-up/terms" },
};
