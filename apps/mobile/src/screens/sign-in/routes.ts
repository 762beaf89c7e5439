import type { Routes } from "../../navigation/types";
import { SignInScreen } from "./SignInScreen";
import { SignUpScreen } from "./SignUpScreen";

export type SignInParams = { SignIn: undefined; SignUp: undefined };

export const signInRoutes: Routes<SignInParams> = {
    SignIn: { component: SignInScreen, path: "sign-in" },
    SignUp: { component: SignUpScreen, path: "sign-up" },
};
