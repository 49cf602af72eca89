/*
 * A covered screen keeps its layout, as it does on a phone. Under `display: none` FlashList would
 * measure each row as 0 points high and mount every row.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
