import { TextInput } from 'react-native';

const PHONE_STYLES = `
  /* A phone draws no focus ring inside a field, no scroll bar, and one thumb color on a switch. */
  input:focus, textarea:focus { outline: none; }
  * { scrollbar-width: none; }
  div:has(+ input[role="switch"]) { background-color: #fff !important; }

  /* A field that takes focus while its sheet slides in must not scroll the sheet's container. */
  [role="dialog"] > div { overflow: clip !important; }

  /* A covered screen keeps its layout. Otherwise its rows measure 0, and hundreds of them mount. */
  [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }
`;

/** Adds what the app's libraries expect of React Native and react-native-web lacks. */
export function fillReactNativeWebGaps(): void {
  // `BottomSheetTextInput` calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

  const style = document.createElement('style');
  style.textContent = PHONE_STYLES;
  document.head.append(style);
}
