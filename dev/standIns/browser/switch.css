/* react-native-web ignores thumbColor on a checked Switch. These rules draw it as a phone does. */
div:has(> input[role='switch']) {
  width: 48px !important;
  height: 28px !important;
}

/* The track */
div:has(> input[role='switch']) > div:first-child {
  height: 100%;
  border-radius: 14px !important;
}

/* The thumb */
div:has(+ input[role='switch']) {
  top: 2px;
  left: 2px;
  width: 24px !important;
  height: 24px !important;
  margin: 0 !important;
  background-color: #fff !important;
}

div:has(+ input[role='switch']:checked) {
  left: 22px;
}
