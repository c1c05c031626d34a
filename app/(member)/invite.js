export { Invite as default } from "../../components/community/Invite";
