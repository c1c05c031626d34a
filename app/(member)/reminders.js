export { Reminders as default } from "../../components/settings/Reminders";
