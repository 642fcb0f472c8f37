/* A phone has overlay scroll bars, and shows the focused field by its caret and keyboard. */
* {
  scrollbar-width: none;
}

input:focus {
  outline: none;
}

/* A phone detaches inactive tabs. On the web React Navigation only stacks them behind. */
[style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}

/* A phone mirrors the alignment of Text in a right-to-left layout. */
[dir='rtl'] [style*='text-align: left']:not(input) {
  text-align: right !important;
}

/* A phone applies thumbColor to both states of a switch. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}

@media (min-width: 600px) {
  html {
    display: grid;
    place-items: center;
    background: #27272a;
  }

  html body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    /* Keeps fixed-position dialogs inside the frame. */
    contain: strict;
    border-radius: 24px;
    box-shadow: 0 0 0 8px #000;
  }
}
