.form {
  container-type: inline-size;
}

/* In a narrow pane, the placeholder needs the counter's width. */
@container (width < 270px) {
  .form :placeholder-shown ~ .counter {
    display: none;
  }
}

/* Below the slides, the pane has the height for one row of presets. */
@media (width < 1000px) {
  .form .presets {
    flex-wrap: nowrap;
    margin: -4px;
    padding: 4px;
    overflow-x: auto;
    scrollbar-width: thin;
  }
}
