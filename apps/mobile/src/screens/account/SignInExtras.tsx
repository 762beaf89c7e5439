/** Rendered under the sign-in form. `email` is what has been typed there. */
export function SignInExtras(_props: { email: string }): null {
    return null;
}
