/*
 * On a phone a covered screen keeps its layout. In a browser React Navigation sets `display: none`,
 * under which FlashList measures every row as 0 high and mounts them all.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
