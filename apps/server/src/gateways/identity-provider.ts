export interface IdentityProvider {
    readonly name: string;
}
