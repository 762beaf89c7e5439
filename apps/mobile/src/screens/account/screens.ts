export { BankDetailsScreen } from "./BankDetailsScreen";
export { ChangeEmailScreen } from "./ChangeEmailScreen";
export { ChangePasswordScreen } from "./ChangePasswordScreen";
export { DeleteDataScreen } from "./DeleteDataScreen";
export { PasswordRecoveryScreen } from "./PasswordRecoveryScreen";
export { PersonalDataScreen } from "./PersonalDataScreen";
export { ResetPasswordScreen } from "./ResetPasswordScreen";
export { TermsScreen } from "./TermsScreen";
