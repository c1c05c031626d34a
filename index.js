import "./platform/launch";
