export { PasswordReset as default } from "../components/account/PasswordReset";
