export { Inbox as default } from "../../components/home/Inbox";
