import "./platform/launch";
import "expo-router/entry";
