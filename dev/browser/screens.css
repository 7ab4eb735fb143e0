/*
 * On a phone, a covered screen keeps its layout. In a browser the router takes it away, and a list
 * whose rows then measure nothing would go on to render every one of them.
 */
[aria-hidden="true"][style*="display: none"] {
  /* biome-ignore lint/complexity/noImportantStyles: it has to beat the router's inline style */
  display: flex !important;
  visibility: hidden;
}
