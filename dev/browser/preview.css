/* Gives the preview a phone's width, and form controls that behave like the native ones. */

body {
  background: #e8e4dd;
}

#root {
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
}

textarea {
  field-sizing: content;
  outline: none;
}

div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role='switch']) > div:nth-child(1) {
  height: 100%;
  border-radius: 16px !important;
}

div:has(> input[role='switch']) > div:nth-child(2) {
  width: 27px !important;
  height: 27px !important;
  margin-left: 2px !important;
  background: white !important;
}

div:has(> input[role='switch']:checked) > div:nth-child(2) {
  margin-left: -29px !important;
}
