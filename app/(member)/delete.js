export { Deletion as default } from "../../components/account/Deletion";
