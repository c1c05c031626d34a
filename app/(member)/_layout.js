export { MemberGate as default } from "../../components/shell/MemberGate";
