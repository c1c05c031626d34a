html,
body,
#root {
  height: 100%;
}

/* The page's colour until the app has drawn. Screens scroll inside themselves. */
body {
  margin: 0;
  overflow: hidden;
  background: #f8f7f5;
}

#root {
  display: flex;
}

@media (prefers-color-scheme: dark) {
  body {
    background: #0f0f11;
  }
}
