import { TextInput } from 'react-native';

// A phone draws no focus ring inside a field, no scroll bar, and one thumb color on a switch. Nor
// does it scroll a sheet's container to reveal a field that takes focus while the sheet slides in.
const PHONE_STYLES = `
  input:focus, textarea:focus { outline: none; }
  * { scrollbar-width: none; }
  div:has(+ input[role="switch"]) { background-color: #fff !important; }
  [role="dialog"] > div { overflow: clip !important; }
`;

/** Adds what the app's libraries expect of React Native and react-native-web lacks. */
export function fillReactNativeWebGaps(): void {
  // `BottomSheetTextInput` calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

  const style = document.createElement('style');
  style.textContent = PHONE_STYLES;
  document.head.append(style);
}
