/** React Native's `FormData` also takes a reference to a file on the phone. */
interface FormData {
  append(name: string, file: { uri: string; name: string; type: string }): void;
}
