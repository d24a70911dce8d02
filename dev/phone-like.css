html {
  background: #00121b;
  color-scheme: dark;
}

/* A phone's scroll bars float, and take no room from the screen. */
body * {
  scrollbar-width: none;
}

/* On a phone a covered screen keeps its size and place. The router's web version takes it out of the layout. */
#root [aria-hidden='true'][style*='display: none'],
#root [style*='z-index: -1'] > [aria-hidden='true'] {
  display: flex !important;
  visibility: hidden;
}
