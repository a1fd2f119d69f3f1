/* Lays out a react-native-web root as a phone does. */

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A native multiline input grows with its text. */
textarea {
  field-sizing: content;
}
